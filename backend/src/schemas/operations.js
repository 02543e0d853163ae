import {z} from 'zod';
import {actionBody} from './common.js';

export const operationStatusQuery = actionBody.pick({opId: true});

export const operationStatusResponse = z
  .object({isApplied: z.boolean()})
  .meta({id: 'OperationStatus'});
