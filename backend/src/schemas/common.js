import {z} from 'zod';
import {ERROR_CODES} from '../errors/ApiError.js';
import {
  id,
  requiredText,
  text,
  timestamp,
  timestampInput,
  version,
} from './fields.js';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

export const idParams = z.object({id});

export const actionBody = z.object({opId: requiredText(100)});
export const createBody = actionBody.extend({id: id.optional()});
export const updateBody = actionBody.extend({version});

/** Any time archives the record, at the server's time; null restores it. */
export const archiveFields = {archivedAt: timestampInput.nullish()};

export const recordResponse = z.object({
  id,
  companyId: id,
  version,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const cursor = z
  .string()
  .transform(value => value.split('_'))
  .pipe(z.tuple([timestampInput, id]));

export const listQuery = z.object({
  updatedSince: timestampInput.optional(),
  cursor: cursor.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  sort: z.enum(['updated', 'newest']).default('updated').meta({
    description:
      '`updated`: ascending updatedAt. `newest`: descending createdAt.',
  }),
});

export const searchableListQuery = listQuery.extend({q: text(100).optional()});

export const activeSince = timestampInput.optional().meta({
  description: 'Omits finished records that have not changed since this time.',
});

export function createPageResponse(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
    syncedAt: timestamp.meta({description: "The next pull's updatedSince."}),
    scopeVersion: z.int(),
  });
}

export const errorResponse = z
  .object({
    error: z.object({
      code: z.enum(ERROR_CODES).meta({id: 'ErrorCode'}),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
  })
  .meta({id: 'ErrorResponse'});
