import {date, index, pgEnum, pgTable, unique, uuid} from 'drizzle-orm/pg-core';
import {
  CREDIT_NOTE_KINDS,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  fen,
  optionalText,
} from './columns.js';
import {orders} from './orders.js';
import {users} from './users.js';

export const paymentKind = pgEnum('payment_kind', PAYMENT_KINDS);
export const paymentMethod = pgEnum('payment_method', PAYMENT_METHODS);
export const creditNoteKind = pgEnum('credit_note_kind', CREDIT_NOTE_KINDS);

export const payments = pgTable(
  'payments',
  {
    ...defineRecordColumns(),
    orderId: uuid().notNull(),
    // Copied from the order, whose key constrains it, for a sales user's scope.
    customerId: uuid(),
    kind: paymentKind().notNull().default('payment'),
    // Signed: the amounts of an order's payments add up to its paidFen.
    amountFen: fen().notNull(),
    paidOn: date().notNull(),
    method: paymentMethod().notNull().default('bank'),
    reference: optionalText(),
    // The entry that a reversal undoes, and why.
    reversedPaymentId: uuid(),
    reason: optionalText(),
    userId: uuid().notNull(),
  },
  table => [
    ...defineRecordKeys('payments', table),
    defineReference('payments_order', table, table.orderId, orders),
    defineReference('payments_user', table, table.userId, users),
    defineReference(
      'payments_reversed_payment',
      table,
      table.reversedPaymentId,
      table,
    ),
    unique('payments_reversal_unique').on(
      table.companyId,
      table.reversedPaymentId,
    ),
    index('payments_order_index').on(table.companyId, table.orderId),
    index('payments_customer_index').on(
      table.companyId,
      table.customerId,
      table.createdAt,
    ),
  ],
);

export const creditNotes = pgTable(
  'credit_notes',
  {
    ...defineRecordColumns(),
    orderId: uuid().notNull(),
    kind: creditNoteKind().notNull(),
    amountFen: fen().notNull(),
    issuedOn: date().notNull(),
    reason: optionalText(),
    userId: uuid().notNull(),
  },
  table => [
    ...defineRecordKeys('credit_notes', table),
    defineReference('credit_notes_order', table, table.orderId, orders),
    defineReference('credit_notes_user', table, table.userId, users),
    index('credit_notes_order_index').on(table.companyId, table.orderId),
    index('credit_notes_issued_index').on(table.companyId, table.issuedOn),
  ],
);
