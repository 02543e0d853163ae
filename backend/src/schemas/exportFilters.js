import {z} from 'zod';
import {auditEntryListQuery} from './audit.js';
import {statementQuery} from './balances.js';
import {languageQuery} from './exports.js';
import {calendarDate, id} from './fields.js';

export const selectionBody = z.object({
  ids: z
    .array(id)
    .min(1)
    .meta({description: 'The records to export, in the order of their rows.'}),
});

export const periodExportQuery = statementQuery.safeExtend(languageQuery.shape);

const openPeriodQuery = languageQuery.extend({
  startOn: calendarDate.optional(),
  endOn: calendarDate.optional(),
});

export const stockMoveExportQuery = openPeriodQuery.extend({
  productId: id.optional(),
  batchId: id.optional(),
});

export const auditEntryExportQuery = auditEntryListQuery
  .pick({
    recordId: true,
    tableName: true,
    action: true,
    userId: true,
    createdUntil: true,
  })
  .extend(openPeriodQuery.shape);
