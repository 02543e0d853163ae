import {createHash} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {media} from '../../models/media.js';
import {addAuditEntry} from '../common/audit.js';
import {matchCompany} from '../common/records.js';
import {deleteUnusedImages} from './deleteUnusedImages.js';
import {sanitizeImage} from './imageProcessing.js';

async function reuseUpload(context, uploadHash) {
  const [upload] = await context.db
    .update(media)
    .set({lastUsedAt: context.now})
    .where(
      and(
        matchCompany(context, media),
        eq(media.uploadedBy, context.user.id),
        eq(media.uploadHash, uploadHash),
      ),
    )
    .returning({key: media.id});
  return upload;
}

/** A user who uploads the same file again gets the same key. */
export async function uploadMedia(context) {
  const {db, company, user, now, file} = context;
  const uploadHash = createHash('sha256').update(file.buffer).digest('base64');
  const earlierUpload = await reuseUpload(context, uploadHash);
  if (earlierUpload) {
    return earlierUpload;
  }

  const [upload] = await db
    .insert(media)
    .values({
      ...(await sanitizeImage(file.buffer)),
      companyId: company.id,
      uploadedBy: user.id,
      uploadHash,
      createdAt: now,
      lastUsedAt: now,
    })
    .onConflictDoNothing()
    .returning({key: media.id});
  if (!upload) {
    // A concurrent request stored the same file first.
    return reuseUpload(context, uploadHash);
  }
  addAuditEntry(context, {
    table: media,
    recordId: upload.key,
    action: 'create',
  });
  await deleteUnusedImages(context);
  return upload;
}
