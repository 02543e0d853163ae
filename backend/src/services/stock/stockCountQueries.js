import {stockCounts} from '../../models/stockCounts.js';
import {hasDifference} from '../../rules/stockCounts.js';
import {listRecords} from '../common/lists.js';
import {getRecord} from '../common/records.js';

function summarizeStockCount({lines, ...stockCount}) {
  return {
    ...stockCount,
    lineCount: lines.length,
    differenceCount: lines.filter(hasDifference).length,
  };
}

export function formatStockCount(stockCount) {
  return {...summarizeStockCount(stockCount), lines: stockCount.lines};
}

export function listStockCounts(context) {
  return listRecords(context, stockCounts, {
    formatRows: rows => rows.map(summarizeStockCount),
  });
}

export async function getStockCount(context) {
  return formatStockCount(
    await getRecord(context, stockCounts, context.params.id),
  );
}
