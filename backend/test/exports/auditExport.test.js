import {expect, test} from 'vitest';
import {
  AUDIT_ACTIONS,
  AUDITED_FIELDS_BY_TABLE,
} from '../../src/services/audit/auditedTables.js';
import {describeChanges} from '../../src/services/exports/describeChanges.js';
import {
  AUDIT_FIELD_LABELS,
  auditActionCell,
  auditTableCell,
} from '../../src/spreadsheets/layouts/auditCells.js';
import {ENUM_CELLS_BY_TABLE} from '../../src/spreadsheets/layouts/auditLayout.js';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createDraftOrder, createRegisteredProduct} from '../support/trading.js';
import {exportQuery} from './exportActions.js';

function expectLabels(cellType, values) {
  for (const value of values) {
    expect(() => cellType.format(value, 'zh-CN'), value).not.toThrow();
  }
}

test("lists the filtered entries with old and new values, in the company's time", async () => {
  setNow('2027-03-01T04:05:00Z');
  const manager = await createManager();
  const {id, version} = await createRegisteredProduct(manager, {
    sku: 'LP-8',
    priceFen: 1000,
  });
  setNow('2027-03-02T04:00:00Z');
  await manager.update(`/products/${id}`, {version, priceFen: 1250});

  const [rows] = await exportQuery(manager, 'audit-entries', {
    tableName: 'products',
    startOn: '2027-03-02',
  });

  expect(rows).toEqual([
    {
      Time: new Date('2027-03-02T12:00:00Z'),
      User: manager.user.displayName,
      Action: 'Changed',
      'Record type': 'Product',
      Record: 'Locking plate · LP-8',
      Changes: 'Selling price: ¥10.00 → ¥12.50',
    },
  ]);
});

test('names the records that a change refers to', async () => {
  const manager = await createManager();
  const product = await createRegisteredProduct(manager, {sku: 'LP-8'});
  const order = await createDraftOrder(manager, {
    product,
    qty: 3,
    unitPriceFen: 1999,
  });

  const [[row]] = await exportQuery(manager, 'audit-entries', {
    recordId: order.id,
  });

  expect(row.Changes.split('\n')).toEqual(
    expect.arrayContaining([
      'Type: Sales order',
      'Customer: Binjiang Hospital',
      'Products: Locking plate · LP-8 (3 × ¥19.99)',
    ]),
  );
});

test("shortens changes to Excel's cell limit", () => {
  const changes = {notes: {from: null, to: 'x'.repeat(40_000)}};

  expect(
    describeChanges({tableName: 'orders', changes}, {language: 'en'}),
  ).toHaveLength(32_767);
});

test('every action has a label', () => {
  expectLabels(auditActionCell, AUDIT_ACTIONS);
});

test.for(Object.entries(AUDITED_FIELDS_BY_TABLE))(
  '%s, its fields and their values have labels',
  ([tableName, valuesByField]) => {
    expectLabels(auditTableCell, [tableName]);
    for (const [field, values] of Object.entries(valuesByField)) {
      expect(AUDIT_FIELD_LABELS).toHaveProperty(field);
      expectLabels(ENUM_CELLS_BY_TABLE[tableName]?.[field], values);
    }
  },
);
