import {index, pgEnum, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {PARTNER_KINDS} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  optionalText,
} from './columns.js';
import {defineCompanyReference} from './companies.js';
import {defineCounterpartyColumns} from './counterpartyColumns.js';
import {products} from './products.js';

export const partnerKind = pgEnum('partner_kind', PARTNER_KINDS);

export const partners = pgTable(
  'partners',
  {
    ...defineRecordColumns(),
    ...defineCounterpartyColumns(),
    kind: partnerKind().notNull().default('supplier'),
    category: optionalText(),
    contactName: optionalText(),
  },
  table => [
    ...defineRecordKeys('partners', table),
    defineCompanyReference('partners', table),
  ],
);

export const partnerProducts = pgTable(
  'partner_products',
  {
    companyId: uuid().notNull(),
    partnerId: uuid().notNull(),
    productId: uuid().notNull(),
  },
  table => [
    primaryKey({
      name: 'partner_products_pkey',
      columns: [table.companyId, table.partnerId, table.productId],
    }),
    defineReference(
      'partner_products_partner',
      table,
      table.partnerId,
      partners,
    ),
    defineReference(
      'partner_products_product',
      table,
      table.productId,
      products,
    ),
    index('partner_products_product_index').on(
      table.companyId,
      table.productId,
    ),
  ],
);
