import {approveOrder, draftPurchase, draftSale} from './orderSteps.mjs';

const RECALLED_SKU = 'SM-1750';
const EXPIRED_SKU = 'AL-0454';
const HELD_SKU = 'UC-0016';

function findProduct(demo, sku) {
  return demo.products.find(product => product.sku === sku);
}

/** Buys and receives one batch of `sku`. */
async function buyBatch(demo, sku, batchFields) {
  const product = findProduct(demo, sku);
  const supplier = demo.suppliers.find(({productIds}) =>
    productIds.includes(product.id),
  );
  const order = await approveOrder(
    demo,
    await draftPurchase(demo, supplier, [product]),
  );
  const [{id: orderLineId, qty}] = order.lines;
  await demo.warehouse.create(`/orders/${order.id}/receive`, {
    lines: [{orderLineId, qty, ...batchFields}],
  });
  const {items} = await demo.warehouse.read('/batches', {
    productId: product.id,
    q: batchFields.batchNo,
  });
  return items[0];
}

async function sellBatch(demo, batch, customer, qty) {
  const product = demo.products.find(({id}) => id === batch.productId);
  const draft = await draftSale(demo, customer, [product]);
  const order = await demo.manager.update(`/orders/${draft.id}`, {
    version: draft.version,
    lines: [{...draft.lines[0], qty}],
  });
  await approveOrder(demo, order);
  return demo.warehouse.create(`/orders/${order.id}/ship`, {
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty}],
  });
}

function returnRecalledGoods(demo, batch, order, qty) {
  return demo.warehouse.create(`/orders/${order.id}/return`, {
    reason: '厂家召回',
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty}],
  });
}

async function seedExpiredBatch(demo) {
  demo.setDay(-28);
  await buyBatch(demo, EXPIRED_SKU, {
    batchNo: 'A0417C',
    producedOn: demo.getDate(-735),
    expiresOn: demo.getDate(-5),
  });
}

async function seedStockCount(demo) {
  demo.setDay(-1);
  const productIds = demo.products
    .filter(({specialty}) => specialty === 'General surgery')
    .map(({id}) => id);
  const {items} = await demo.warehouse.read('/batches', {limit: 500});
  const [shortLine, surplusLine, ...matchingLines] = items
    .filter(
      batch => productIds.includes(batch.productId) && batch.qtyOnHand > 2,
    )
    .map(({id, qtyOnHand}) => ({
      batchId: id,
      expectedQty: qtyOnHand,
      countedQty: qtyOnHand,
    }));
  await demo.warehouse.create('/stock-counts', {
    lines: [
      {
        ...shortLine,
        countedQty: shortLine.expectedQty - 2,
        reason: '搬运时包装破损',
      },
      {
        ...surplusLine,
        countedQty: surplusLine.expectedQty + 1,
        reason: '到货多装，入库时未清点出',
      },
      ...matchingLines,
    ],
  });
}

/** One customer has returned everything, one a part and one nothing. */
async function seedRecall(demo) {
  const findCustomer = type =>
    demo.customers.find(customer => customer.type === type);

  demo.setDay(-26);
  const batch = await buyBatch(demo, RECALLED_SKU, {
    batchNo: 'M0811R',
    producedOn: demo.getDate(-70),
    expiresOn: demo.getDate(660),
  });
  demo.setDay(-20);
  const hospitalOrder = await sellBatch(
    demo,
    batch,
    findCustomer('hospital'),
    200,
  );
  const pharmacyOrder = await sellBatch(
    demo,
    batch,
    findCustomer('pharmacy'),
    100,
  );
  await sellBatch(demo, batch, findCustomer('clinic'), 40);

  demo.setDay(-4);
  await demo.manager.create(`/batches/${batch.id}/recall`, {
    reason: '厂家三级召回：口罩带断裂强力抽检不合格',
  });
  demo.setDay(-2);
  await returnRecalledGoods(demo, batch, hospitalOrder, 200);
  await returnRecalledGoods(demo, batch, pharmacyOrder, 20);
}

async function seedHold(demo) {
  demo.setDay(-3);
  const batch = await buyBatch(demo, HELD_SKU, {
    batchNo: 'U1126B',
    producedOn: demo.getDate(-45),
    expiresOn: demo.getDate(1050),
  });
  await demo.warehouse.create(`/batches/${batch.id}/hold`, {
    reason: '外箱受潮，待质量负责人复检',
  });
}

/** An expired batch, a recall in progress, a held batch and a past count. */
export async function seedWarehouse(demo) {
  await seedExpiredBatch(demo);
  await seedRecall(demo);
  await seedHold(demo);
  await seedStockCount(demo);
  demo.setDay(0);
}
