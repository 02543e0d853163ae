import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {DEVICE_CLASSES} from '../rules/enums.js';
import {certificates} from './certificates.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  fen,
  instant,
  optionalText,
  stockQty,
  textList,
} from './columns.js';
import {defineCompanyReference} from './companies.js';

export const deviceClass = pgEnum('device_class', DEVICE_CLASSES);

export const products = pgTable(
  'products',
  {
    ...defineRecordColumns(),
    sku: text().notNull(),
    name: text().notNull(),
    spec: optionalText(),
    unit: optionalText(),
    manufacturer: optionalText(),
    registrant: optionalText(),
    specialty: optionalText(),
    deviceClass: deviceClass(),
    catalogCode: optionalText(),
    certificateId: uuid(),
    udiDi: optionalText(),
    priceFen: fen().notNull().default(0),
    minStock: integer().notNull().default(0),
    storageConditions: optionalText(),
    isColdChain: boolean().notNull().default(false),
    isSerialized: boolean().notNull().default(false),
    hasExpiry: boolean().notNull().default(true),
    imageKeys: textList(),
    archivedAt: instant(),
    searchKey: text().notNull(),
    // Derived from batches and approved sales orders.
    qtyOnHand: stockQty(),
    claimedQty: stockQty(),
    saleableByExpiry: jsonb().notNull().default([]),
  },
  table => [
    ...defineRecordKeys('products', table),
    defineCompanyReference('products', table),
    defineReference(
      'products_certificate',
      table,
      table.certificateId,
      certificates,
    ),
    unique('products_sku_unique').on(table.companyId, table.sku),
    index('products_low_stock_index')
      .on(table.companyId)
      .where(sql`qty_on_hand < min_stock`),
    index('products_images_index')
      .using('gin', table.imageKeys)
      .where(sql`image_keys <> '{}'`),
    index('products_certificate_index').on(
      table.companyId,
      table.certificateId,
    ),
  ],
);
