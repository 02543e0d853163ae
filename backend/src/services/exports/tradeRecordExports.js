import {and, inArray, sql} from 'drizzle-orm';
import {stockDocuments} from '../../models/stockMoves.js';
import {sumBy} from '../../rules/collections.js';
import {
  buildInspectionRecords,
  buildLineRecords,
} from '../../rules/tradeRecords.js';
import {
  inspectionRecordLayout,
  outboundRecordLayout,
  purchaseRecordLayout,
  returnRecordLayout,
  salesRecordLayout,
} from '../../spreadsheets/layouts/tradeRecordLayouts.js';
import {MAX_ROW_COUNT} from '../../spreadsheets/limits.js';
import {matchCompany} from '../common/records.js';
import {createExportFile} from './createExportFile.js';
import {
  assertRowCount,
  loadReferences,
  matchDatePeriod,
  selectInChunks,
} from './exportQueries.js';

// A correction removes units that never arrived, so it is a negative receipt.
const RECEIPT_REASONS = ['receive', 'correction'];
const RETURN_REASONS = ['customer_return', 'supplier_return'];

async function loadRecords(context, reasons, buildRecords = buildLineRecords) {
  const {id, snapshot, reason, postedOn, createdAt, documentNo} =
    stockDocuments;
  const keys = await context.db
    .select({id, lineCount: sql`jsonb_array_length(${snapshot} -> 'lines')`})
    .from(stockDocuments)
    .where(
      and(
        matchCompany(context, stockDocuments),
        inArray(reason, reasons),
        matchDatePeriod(context, postedOn),
      ),
    )
    .orderBy(postedOn, createdAt, documentNo)
    .limit(MAX_ROW_COUNT + 1);
  // A receipt whose goods were all refused has no lines.
  assertRowCount(sumBy(keys, key => Math.max(key.lineCount, 1)));
  return selectInChunks(keys, async chunk => {
    const documentById = await loadReferences(
      context,
      stockDocuments,
      chunk,
      'id',
    );
    return chunk.flatMap(key => buildRecords(documentById.get(key.id)));
  });
}

export async function exportPurchaseRecords(context) {
  const records = await loadRecords(context, RECEIPT_REASONS);
  return createExportFile(context, purchaseRecordLayout, records);
}

export async function exportInspectionRecords(context) {
  const records = await loadRecords(context, RECEIPT_REASONS, document =>
    buildInspectionRecords(document, context.company.timeZone),
  );
  return createExportFile(context, inspectionRecordLayout, records);
}

export async function exportSalesRecords(context) {
  const records = await loadRecords(context, ['ship']);
  return createExportFile(context, salesRecordLayout, records);
}

export async function exportOutboundRecords(context) {
  const records = await loadRecords(context, ['ship']);
  return createExportFile(context, outboundRecordLayout, records);
}

export async function exportReturnRecords(context) {
  const records = await loadRecords(context, RETURN_REASONS);
  return createExportFile(context, returnRecordLayout, records);
}
