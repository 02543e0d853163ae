import {
  createApprovedOrder,
  createRegisteredProduct,
} from '../backend/test/support/trading.js';
import {fillFields, findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

async function openReceipt(page, manager, productFields) {
  const product = await createRegisteredProduct(manager, productFields);
  const order = await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    qty: 10,
  });
  await signIn(page, manager, `orders/${order.id}`);
  await pressButton(page, 'Receive goods');
  await fillFields(page, {'Batch number': 'L01', 'Expiry date': '2097-06-30'});
}

async function refuseUnits(page, qty, reason) {
  await pressButton(page, 'Refuse');
  await fillFields(page, {'Refused quantity': qty, Reason: reason});
  await pressButton(page, 'Add to this receipt');
}

test('refusing 3 of 10 receives the other 7', async ({page, manager}) => {
  await openReceipt(page, manager);

  await refuseUnits(page, '3', 'Crushed carton');
  await pressButton(page, 'Confirm receipt · 7 units');

  await expect(findText(page, 'L01 × 7 · 3 refused')).toBeVisible();
});

test('cold-chain goods above their range can only be refused', async ({
  page,
  manager,
}) => {
  await openReceipt(page, manager, {name: 'CRP reagent', isColdChain: true});
  await findText(page, 'Insulated box').click();
  await fillFields(page, {
    'Departure date': '2024-06-01',
    'Departure time': '08:30',
    'Lowest in transit, °C': '3',
    'Highest in transit, °C': '12.5',
    'On arrival, °C': '6',
  });
  await pressButton(page, 'Confirm receipt · 10 units');
  await expect(
    findText(page, 'CRP reagent must stay at 2 ~ 8 °C.'),
  ).toBeVisible();

  await refuseUnits(page, '10', 'Too warm');
  await pressButton(page, 'Record refusal · 10 units');

  await findText(page, 'Refused 10 units').waitFor();
  expect((await manager.read('/stock-documents')).items).toMatchObject([
    {
      lines: [],
      refusals: [{qty: 10, batchNo: 'L01'}],
      transport: {maxCelsius: 12.5},
    },
  ]);
});
