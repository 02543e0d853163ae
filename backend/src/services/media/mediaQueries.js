import {and, eq, exists, not, or, sql} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {certificates} from '../../models/certificates.js';
import {media} from '../../models/media.js';
import {products} from '../../models/products.js';
import {getCertificateScope} from '../certificates/certificateQueries.js';
import {matchCompany, matchRecord} from '../common/records.js';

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

export function matchImagesOfReadableRecords(context) {
  return or(
    matchImagesOf(context, certificates, getCertificateScope(context)),
    matchImagesOf(context, products),
  );
}

function matchOwnUnattachedImages(context) {
  return and(
    eq(media.uploadedBy, context.user.id),
    not(matchImagesOf(context, certificates)),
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
    .where(
      and(
        matchRecord(context, media, key),
        or(
          matchImagesOfReadableRecords(context),
          matchOwnUnattachedImages(context),
        ),
      ),
    );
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
