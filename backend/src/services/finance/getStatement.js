import {and, eq, isNotNull, lte, sql} from 'drizzle-orm';
import {unionAll} from 'drizzle-orm/pg-core';
import {orders} from '../../models/orders.js';
import {partners} from '../../models/partners.js';
import {creditNotes, payments} from '../../models/payments.js';
import {hasPermission} from '../../rules/permissions.js';
import {buildStatement} from '../../rules/statements.js';
import {matchCompany, matchRecord} from '../common/records.js';
import {loadCounterparty} from '../orders/counterparties.js';

function selectEntry({id, kind, postedOn, postedAt, amountFen, note}) {
  return {
    id: sql`${id}`.as('entry_id'),
    orderId: sql`${orders.id}`.as('order_id'),
    orderNo: orders.orderNo,
    kind: sql`(${kind})::text`.as('entry_kind'),
    postedOn: sql`${postedOn}::text`.as('posted_on'),
    postedAt: sql`${postedAt}`.as('posted_at'),
    amountFen: sql`${amountFen}`.mapWith(Number).as('entry_fen'),
    note: sql`${note}`.as('note'),
  };
}

/** Reads charges, credit notes and payments in one query, so that they share a snapshot. */
async function loadLedger(context, counterpartyId, endOn) {
  const {db} = context;
  const isCounterpartyOrder = and(
    matchCompany(context, orders),
    eq(orders.counterpartyId, counterpartyId),
  );
  const matchOrder = table =>
    and(matchCompany(context, table), eq(table.orderId, orders.id));

  const chargeEntries = db
    .select(
      selectEntry({
        id: orders.id,
        kind: sql`case when ${orders.isOpeningBalance} then 'opening_balance' else 'order' end`,
        postedOn: orders.approvedOn,
        postedAt: orders.approvedAt,
        amountFen: orders.totalFen,
        note: orders.invoiceNo,
      }),
    )
    .from(orders)
    .where(and(isCounterpartyOrder, lte(orders.approvedOn, endOn)));
  const creditEntries = db
    .select(
      selectEntry({
        id: creditNotes.id,
        kind: creditNotes.kind,
        postedOn: creditNotes.issuedOn,
        postedAt: creditNotes.createdAt,
        amountFen: sql`-${creditNotes.amountFen}`,
        // The reason is an internal note, and a statement goes to the counterparty.
        note: orders.invoiceNo,
      }),
    )
    .from(orders)
    .innerJoin(creditNotes, matchOrder(creditNotes))
    .where(
      and(
        isCounterpartyOrder,
        isNotNull(orders.approvedOn),
        lte(creditNotes.issuedOn, endOn),
      ),
    );
  const paymentEntries = db
    .select(
      selectEntry({
        id: payments.id,
        kind: payments.kind,
        postedOn: payments.paidOn,
        postedAt: payments.createdAt,
        amountFen: sql`-${payments.amountFen}`,
        note: payments.reference,
      }),
    )
    .from(orders)
    .innerJoin(payments, matchOrder(payments))
    .where(and(isCounterpartyOrder, lte(payments.paidOn, endOn)));

  const rows = await unionAll(
    chargeEntries,
    creditEntries,
    paymentEntries,
  ).orderBy(sql`posted_on, posted_at, order_no, entry_fen desc, entry_id`);
  return rows.map(({postedAt, ...entry}) => entry);
}

async function getOrderKind(context, counterpartyId) {
  const isPartner =
    hasPermission(context.user, 'partners.read') &&
    (await context.db.$count(
      partners,
      matchRecord(context, partners, counterpartyId),
    )) > 0;
  return isPartner ? 'purchase' : 'sales';
}

export async function getStatement(context) {
  const {id} = context.params;
  const {startOn, endOn} = context.query;
  const kind = await getOrderKind(context, id);
  const {name, address, phone} = await loadCounterparty(context, kind, id);
  const ledger = await loadLedger(context, id, endOn);
  return {
    kind,
    counterparty: {name, address, phone},
    startOn,
    endOn,
    ...buildStatement(ledger, startOn),
  };
}
