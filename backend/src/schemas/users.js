import {z} from 'zod';
import {ROLES} from '../rules/enums.js';
import {recordResponse} from './common.js';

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
