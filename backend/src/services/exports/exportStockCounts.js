import {stockCounts} from '../../models/stockCounts.js';
import {getLocalDateTime} from '../../rules/dates.js';
import {stockCountLayout} from '../../spreadsheets/layouts/stockCountLayout.js';
import {createExportFile} from './createExportFile.js';
import {loadSelection, loadUserNamesById} from './exportQueries.js';

export async function exportStockCounts(context) {
  const counts = await loadSelection(context, stockCounts);
  const userNamesById = await loadUserNamesById(context);
  const records = counts.flatMap(({documentNo, createdAt, userId, lines}) => {
    const countedAt = getLocalDateTime(createdAt, context.company.timeZone);
    const userName = userNamesById.get(userId);
    return lines.map(line => ({...line, documentNo, countedAt, userName}));
  });
  return createExportFile(context, stockCountLayout, records);
}
