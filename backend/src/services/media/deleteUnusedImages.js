import {and, lt, sql} from 'drizzle-orm';
import {certificates} from '../../models/certificates.js';
import {media} from '../../models/media.js';
import {products} from '../../models/products.js';
import {MS_PER_DAY} from '../../rules/dates.js';
import {matchCompany} from '../common/records.js';

// A device may upload an image long before it sends the record that holds it.
const RETENTION_MS = 30 * MS_PER_DAY;

function selectImageKeys(context, table) {
  return sql`select unnest(${table.imageKeys})::uuid from ${table}
    where ${matchCompany(context, table)} and ${table.imageKeys} <> '{}'`;
}

/** Deletes the company's images that no record holds, once RETENTION_MS has passed. */
export async function deleteUnusedImages(context) {
  const isPastRetention = and(
    matchCompany(context, media),
    lt(media.lastUsedAt, new Date(context.now - RETENTION_MS)),
  );
  const isUnused = sql`${media.id} in (
    select ${media.id} from ${media} where ${isPastRetention}
    except ${selectImageKeys(context, certificates)}
    except ${selectImageKeys(context, products)}
  )`;
  await context.db.delete(media).where(and(isPastRetention, isUnused));
}
