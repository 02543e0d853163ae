import {z} from 'zod';
import {ROLES} from '../rules/enums.js';
import {createBody, listQuery, recordResponse} from './common.js';
import {id, queryBoolean, timestamp} from './fields.js';

export const createInviteBody = createBody
  .extend({role: z.enum(ROLES)})
  .meta({id: 'InviteCreate'});

export const inviteListQuery = listQuery.extend({
  role: z.enum(ROLES).optional(),
  isPending: queryBoolean.optional(),
});

export const inviteResponse = recordResponse
  .extend({
    code: z
      .string()
      .nullable()
      .meta({description: 'null once the invite can no longer be used.'}),
    role: z.enum(ROLES),
    expiresAt: timestamp,
    usedBy: id.nullable(),
    revokedAt: timestamp.nullable(),
  })
  .meta({id: 'Invite'});
