import {and, eq, inArray, or} from 'drizzle-orm';
import {createFieldError} from '../../errors/ApiError.js';
import {media} from '../../models/media.js';
import {getUniqueValues} from '../../rules/collections.js';
import {matchCompany} from '../common/records.js';
import {matchImagesOfReadableRecords} from './mediaQueries.js';

/**
 * Returns the distinct `imageKeys` of a write, or undefined if it has none.
 * Refuses a key whose image the user neither uploaded nor may read.
 */
export async function resolveImageKeys(context, imageKeys) {
  if (!imageKeys?.length) {
    return imageKeys;
  }
  const keys = getUniqueValues(imageKeys);
  // The update keeps a concurrent deleteUnusedImages from deleting them.
  const rows = await context.db
    .update(media)
    .set({lastUsedAt: context.now})
    .where(
      and(
        matchCompany(context, media),
        inArray(media.id, keys),
        or(
          eq(media.uploadedBy, context.user.id),
          matchImagesOfReadableRecords(context),
        ),
      ),
    )
    .returning({key: media.id});
  const unknownKey = keys.find(key => !rows.some(row => row.key === key));
  if (unknownKey) {
    throw createFieldError(
      'imageKeys',
      'invalid',
      `imageKeys entry ${unknownKey} was not found in media`,
    );
  }
  return keys;
}
