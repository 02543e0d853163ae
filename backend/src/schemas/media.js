import {z} from 'zod';
import {actionBody} from './common.js';
import {id} from './fields.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const MAX_IMAGE_COUNT = 20;

export const imageKeys = z
  .array(id)
  .max(MAX_IMAGE_COUNT)
  .meta({description: 'Keys from POST /media.'});

export const mediaKey = z.object({key: id});

export const uploadMediaBody = actionBody.partial();

export const mediaQuery = z.object({
  variant: z.enum(['full', 'thumbnail']).default('full'),
});
