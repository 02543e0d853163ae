import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';
import {
  COMMAND_NAMES,
  commandArbitrary,
  sendCommand,
} from './ledgerCommands.js';

const SEED = 20270110;
const RUN_COUNT = 8;
const TIMEOUT_MS = 180_000;

const sumBalances = column =>
  `(select coalesce(sum(total_fen - credit_note_total_fen - paid_fen), 0) from orders where ${column} = record.id)`;

/** Each condition must hold for every `record` of its table. */
const INVARIANTS_BY_TABLE = {
  batches: [
    'qty_on_hand = (select sum(delta) from stock_moves where batch_id = record.id)',
    'quarantined_qty between 0 and qty_on_hand',
  ],
  products: [
    'qty_on_hand = (select sum(delta) from stock_moves where product_id = record.id)',
    `claimed_qty = (
      select coalesce(sum(qty - fulfilled_qty), 0)
      from order_lines join orders on orders.id = order_id
      where product_id = record.id and kind = 'sales' and status = 'approved' and closed_at is null)`,
    `(select coalesce(sum(qty), 0) from jsonb_to_recordset(saleable_by_expiry) as entry(qty int))
      = (select sum(qty_on_hand - quarantined_qty) from batches where product_id = record.id)`,
  ],
  order_lines: [
    `fulfilled_qty - returned_qty
      = (select abs(coalesce(sum(delta), 0)) from stock_moves where order_line_id = record.id)`,
  ],
  orders: [
    'paid_fen = (select coalesce(sum(amount_fen), 0) from payments where order_id = record.id)',
    'credit_note_total_fen = (select coalesce(sum(amount_fen), 0) from credit_notes where order_id = record.id)',
    `balance_fen + paid_fen = (
      select sum((case when closed_at is null then qty else fulfilled_qty end - returned_qty) * unit_price_fen)
      from order_lines where order_id = record.id)`,
  ],
  customers: [`balance_fen = ${sumBalances('customer_id')}`],
  partners: [`balance_fen = ${sumBalances('partner_id')}`],
};

const VIOLATIONS_QUERY = Object.entries(INVARIANTS_BY_TABLE)
  .flatMap(([tableName, conditions]) =>
    conditions.map(
      (condition, index) =>
        `select '${tableName}[${index}]' as invariant, to_jsonb(record) as record
         from ${tableName} record where company_id = $1 and (${condition}) is not true`,
    ),
  )
  .join(' union all ');

/** Three small batches, and a purchase and two sales that have each moved units of every batch. */
async function createLedger() {
  const manager = await createManager();
  const plate = await createRegisteredProduct(manager);
  const screw = await createRegisteredProduct(manager);
  const counterparty = await createLicensedCustomer(manager);
  const lines = [
    {productId: plate.id, qty: 40, unitPriceFen: 1999},
    {productId: screw.id, qty: 25, unitPriceFen: 115},
  ];
  const ledger = {
    manager,
    batches: [
      await receiveBatch(manager, plate, {batchNo: 'A', qty: 10}),
      await receiveBatch(manager, plate, {batchNo: 'B', qty: 10}),
      await receiveBatch(manager, screw, {batchNo: 'C', qty: 10}),
    ],
    orders: [
      await createApprovedOrder(manager, {kind: 'purchase', lines}),
      await createApprovedOrder(manager, {counterparty, lines}),
      await createApprovedOrder(manager, {
        counterparty,
        lines: lines.toReversed(),
      }),
    ],
  };
  for (const batchIndex of ledger.batches.keys()) {
    await sendCommand(ledger, {
      name: 'receive',
      orderIndex: 0,
      batchIndex,
      qty: 6,
    });
    await sendCommand(ledger, {
      name: 'ship',
      orderIndex: 0,
      batchIndex,
      qty: 4,
    });
    await sendCommand(ledger, {
      name: 'ship',
      orderIndex: 1,
      batchIndex,
      qty: 4,
    });
  }
  return ledger;
}

test(
  'stock and balances add up after every round of concurrent commands',
  async () => {
    const roundArbitrary = fc.array(commandArbitrary, {
      minLength: 1,
      maxLength: 4,
    });
    const acceptedNames = new Set();

    async function runRounds(rounds) {
      const ledger = await createLedger();
      for (const commands of rounds) {
        const responses = await Promise.all(
          commands.map(command => sendCommand(ledger, command)),
        );
        for (const [index, {ok, status}] of responses.entries()) {
          expect([200, 201, 409, 422]).toContain(status);
          if (ok) {
            acceptedNames.add(commands[index].name);
          }
        }
        expect(
          await queryRows(VIOLATIONS_QUERY, [ledger.manager.user.companyId]),
        ).toEqual([]);
      }
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(roundArbitrary, {minLength: 15, maxLength: 25}),
        runRounds,
      ),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        // A concurrent failure may not repeat, so shrinking would mislead.
        endOnFailure: true,
      },
    );

    expect(acceptedNames).toEqual(new Set(COMMAND_NAMES));
  },
  TIMEOUT_MS,
);
