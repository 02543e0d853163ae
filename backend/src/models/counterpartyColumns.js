import {integer, text} from 'drizzle-orm/pg-core';
import {fen, instant, optionalText} from './columns.js';

/** The columns that customers and partners share. */
export function defineCounterpartyColumns() {
  return {
    name: text().notNull(),
    region: optionalText(),
    address: optionalText(),
    phone: optionalText(),
    socialCreditCode: optionalText(),
    paymentTermDays: integer().notNull().default(30),
    archivedAt: instant(),
    searchKey: text().notNull(),
    // The sum of getAccountBalanceFen over the counterparty's orders.
    balanceFen: fen().notNull().default(0),
  };
}
