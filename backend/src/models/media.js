import {customType, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {
  defineKeyColumns,
  definePrimaryKey,
  defineReference,
  instant,
} from './columns.js';
import {users} from './users.js';

const bytes = customType({dataType: () => 'bytea'});

/** The `id` of a row is the key that `imageKeys` columns hold. */
export const media = pgTable(
  'media',
  {
    ...defineKeyColumns(),
    uploadedBy: uuid().notNull(),
    // SHA-256 of the file as uploaded, which identifies a repeated upload.
    uploadHash: text().notNull(),
    format: text().notNull(),
    content: bytes().notNull(),
    thumbnail: bytes().notNull(),
    createdAt: instant().notNull(),
    // When the image was last uploaded, or saved with a record.
    lastUsedAt: instant().notNull(),
  },
  table => [
    definePrimaryKey('media', table),
    defineReference('media_uploader', table, table.uploadedBy, users),
    unique('media_upload_unique').on(
      table.companyId,
      table.uploadedBy,
      table.uploadHash,
    ),
  ],
);
