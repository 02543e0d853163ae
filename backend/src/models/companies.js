import {foreignKey, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, optionalText} from './columns.js';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  licenceNo: text().notNull(),
  address: optionalText(),
  phone: optionalText(),
  timeZone: text().notNull().default('Asia/Shanghai'),
  nearExpiryDays: integer().notNull().default(180),
  version: integer().notNull().default(1),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull().defaultNow(),
});

export function defineCompanyReference(tableName, table) {
  return foreignKey({
    name: `${tableName}_company_fkey`,
    columns: [table.companyId],
    foreignColumns: [companies.id],
  });
}
