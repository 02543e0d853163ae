import {sql} from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  integer,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// Column builders are nouns, as in Drizzle.
export const instant = () => timestamp({withTimezone: true, precision: 3});
export const fen = () => bigint({mode: 'number'});
export const stockQty = () => bigint({mode: 'number'}).notNull().default(0);
export const optionalText = () => text().notNull().default('');
export const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

export function defineKeyColumns() {
  return {
    companyId: uuid().notNull(),
    id: uuid().notNull().defaultRandom(),
  };
}

/** Columns of a table that devices sync. A trigger sets `updatedAt`. */
export function defineRecordColumns() {
  return {
    ...defineKeyColumns(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull().defaultNow(),
  };
}

export function definePrimaryKey(tableName, table) {
  return primaryKey({
    name: `${tableName}_pkey`,
    columns: [table.companyId, table.id],
  });
}

/** The primary key, and the indexes that lists page by. */
export function defineRecordKeys(tableName, table) {
  return [
    definePrimaryKey(tableName, table),
    index(`${tableName}_sync_index`).on(
      table.companyId,
      table.updatedAt,
      table.id,
    ),
    index(`${tableName}_created_index`).on(
      table.companyId,
      table.createdAt,
      table.id,
    ),
  ];
}

/** The index of a device's first pull, which includes old rows only if they match `condition`. */
export function defineRetainedIndex(tableName, table, condition) {
  return index(`${tableName}_retained_index`)
    .on(table.companyId, table.updatedAt, table.id)
    .where(condition);
}

/** A foreign key that cannot point into another company. */
export function defineReference(name, table, column, targetTable) {
  return foreignKey({
    name: `${name}_fkey`,
    columns: [table.companyId, column],
    foreignColumns: [targetTable.companyId, targetTable.id],
  });
}
