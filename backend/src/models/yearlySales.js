import {bigint, integer, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {fen} from './columns.js';

// The sums of sales_lines by the year of postedOn. The trigger add_yearly_sales
// maintains them.

export const yearlyCustomerSales = pgTable(
  'yearly_customer_sales',
  {
    companyId: uuid().notNull(),
    year: integer().notNull(),
    customerId: uuid().notNull(),
    amountFen: fen().notNull(),
  },
  table => [
    primaryKey({
      name: 'yearly_customer_sales_pkey',
      columns: [table.companyId, table.year, table.customerId],
    }),
  ],
);

export const yearlyProductSales = pgTable(
  'yearly_product_sales',
  {
    companyId: uuid().notNull(),
    year: integer().notNull(),
    productId: uuid().notNull(),
    qty: bigint({mode: 'number'}).notNull(),
    amountFen: fen().notNull(),
  },
  table => [
    primaryKey({
      name: 'yearly_product_sales_pkey',
      columns: [table.companyId, table.year, table.productId],
    }),
  ],
);
