import {z} from 'zod';
import {
  AUDIT_ACTIONS,
  AUDITED_FIELDS_BY_TABLE,
} from '../services/audit/auditedTables.js';
import {listQuery, recordResponse} from './common.js';
import {calendarDate, id} from './fields.js';

const tableName = z.enum(Object.keys(AUDITED_FIELDS_BY_TABLE));
const action = z.enum(AUDIT_ACTIONS);

export const auditEntryListQuery = listQuery.extend({
  recordId: id.optional().meta({description: 'Matches recordId and parentId.'}),
  tableName: tableName.optional(),
  action: action.optional(),
  userId: id.optional(),
  createdUntil: calendarDate.optional().meta({
    description: 'The last day to include, in the company’s time zone.',
  }),
});

export const auditEntryResponse = recordResponse
  .extend({
    userId: id,
    tableName,
    recordId: id,
    parentId: id.nullable().meta({
      description: 'The order or customer whose history includes this entry.',
    }),
    recordName: z.string().meta({
      description:
        'The current name or number of the record, or else of its parent.',
    }),
    action,
    changes: z
      .record(z.string(), z.object({from: z.unknown(), to: z.unknown()}))
      .meta({'x-fields-by-table': AUDITED_FIELDS_BY_TABLE}),
  })
  .meta({id: 'AuditEntry'});
