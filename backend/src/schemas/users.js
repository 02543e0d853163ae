import {z} from 'zod';
import {ROLES} from '../rules/enums.js';
import {actionBody, listQuery, recordResponse, updateBody} from './common.js';
import {id, queryBoolean, requiredText, timestamp, version} from './fields.js';

export const displayName = requiredText(100);

export const updateUserBody = updateBody
  .extend({role: z.enum(ROLES)})
  .meta({id: 'UserUpdate'});

export const userActionBody = actionBody.extend({version: version.optional()});

export const userListQuery = listQuery.extend({
  role: z.enum(ROLES).optional(),
  active: queryBoolean.optional(),
});

export const updateProfileBody = actionBody
  .extend({displayName})
  .meta({id: 'ProfileUpdate'});

export const resetCodeResponse = z
  .object({id, code: z.string(), expiresAt: timestamp})
  .meta({id: 'ResetCode'});

export const userResponse = recordResponse
  .extend({
    displayName: z.string(),
    email: z
      .string()
      .nullable()
      .meta({description: 'null unless the reader is that user or a manager.'}),
    role: z.enum(ROLES),
    active: z.boolean(),
  })
  .meta({id: 'User'});
