import {startStores} from '../../test/startStores';
import {addSyncedRecord} from '../../test/syncActions';

let app;

beforeEach(async () => {
  app = await startStores({role: 'warehouse'});
});

test.each([
  [4, '6'],
  [25, '1'],
])(
  'with %i on hand and a minimum of 10, proposes to buy %s',
  async (qtyOnHand, expectedQty) => {
    const product = await addSyncedRecord(app, 'products', {
      minStock: 10,
      qtyOnHand,
    });

    expect(app.workspace.stock.getPurchaseParams(product).qty).toBe(
      expectedQty,
    );
  },
);

test('proposes the only supplier of a product that was never bought', async () => {
  const product = await addSyncedRecord(app, 'products');
  const partner = await addSyncedRecord(app, 'partners', {
    productIds: [product.id],
  });

  expect(app.workspace.stock.getPurchaseParams(product).counterpartyId).toBe(
    partner.id,
  );
});
