import {and, eq, exists, inArray, or, sql} from 'drizzle-orm';
import {ApiError, createFieldError} from '../../errors/ApiError.js';
import {certificates} from '../../models/certificates.js';
import {media} from '../../models/media.js';
import {products} from '../../models/products.js';
import {getUniqueValues} from '../../rules/collections.js';
import {getCertificateScope} from '../certificates/certificateQueries.js';
import {matchCompany} from '../common/records.js';

function matchImagesOf(context, table, scope) {
  return exists(
    context.db
      .select({id: table.id})
      .from(table)
      .where(
        and(
          matchCompany(context, table),
          // The first term lets PostgreSQL use the partial index.
          sql`${table.imageKeys} <> '{}'`,
          sql`${table.imageKeys} @> array[${media.id}::text]`,
          scope,
        ),
      ),
  );
}

function matchReadableImages(context, keys) {
  return and(
    matchCompany(context, media),
    inArray(media.id, keys),
    or(
      eq(media.uploadedBy, context.user.id),
      matchImagesOf(context, certificates, getCertificateScope(context)),
      matchImagesOf(context, products),
    ),
  );
}

export async function getMedia(context) {
  const {key} = context.params;
  const isThumbnail = context.query.variant === 'thumbnail';
  const [image] = await context.db
    .select({
      format: media.format,
      content: isThumbnail ? media.thumbnail : media.content,
    })
    .from(media)
    .where(matchReadableImages(context, [key]));
  if (!image) {
    throw new ApiError('not_found', `key ${key} was not found in media`);
  }
  const format = isThumbnail ? 'jpeg' : image.format;
  return {
    content: image.content,
    fileName: `${key}.${format}`,
    contentType: `image/${format}`,
  };
}

/**
 * Returns the distinct `imageKeys` of a write, or undefined if it has none.
 * Refuses a key whose image the user may not read.
 */
export async function resolveImageKeys(context, imageKeys) {
  if (!imageKeys?.length) {
    return imageKeys;
  }
  const keys = getUniqueValues(imageKeys);
  const rows = await context.db
    .select({key: media.id})
    .from(media)
    .where(matchReadableImages(context, keys));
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
