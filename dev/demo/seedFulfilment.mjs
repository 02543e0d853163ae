import {
  approveOrder,
  buildTransport,
  draftPurchase,
  draftSale,
  shipOrder,
} from './orderSteps.mjs';

// The codes and the stocked batch number of dev/standIns/sampleBarcodes.js.
const UDI_DI_BY_SKU = {
  'DS-3018': '06971234500014',
  'EC-1200': '06971234500021',
  'GW-0014': '06971234500038',
};
const STOCKED_BATCH = {batchNo: 'L2311B', producedDay: -120, expiryDay: 1200};

function findProduct(demo, sku) {
  return demo.products.find(product => product.sku === sku);
}

async function createPurchase(demo, products) {
  const supplier = demo.suppliers.find(({productIds}) =>
    productIds.includes(products[0].id),
  );
  return approveOrder(demo, await draftPurchase(demo, supplier, products));
}

async function assignUdiCodes(demo) {
  for (const [sku, udiDi] of Object.entries(UDI_DI_BY_SKU)) {
    const path = `/products/${findProduct(demo, sku).id}`;
    const {version} = await demo.warehouse.read(path);
    await demo.warehouse.update(path, {version, udiDi});
  }
}

async function returnFirstBatch(demo, order, {qty, ...fields}) {
  const {items} = await demo.warehouse.read(
    `/orders/${order.id}/returnable-batches`,
  );
  const [{orderLineId, batch}] = items;
  await demo.warehouse.create(`/orders/${order.id}/return`, {
    ...fields,
    lines: [{orderLineId, batchId: batch.id, qty}],
  });
}

async function seedReturns(demo, customer, product) {
  const purchase = await createPurchase(demo, [product]);
  const [{id: orderLineId, qty}] = purchase.lines;
  await demo.warehouse.create(`/orders/${purchase.id}/receive`, {
    lines: [
      {
        orderLineId,
        qty,
        batchNo: STOCKED_BATCH.batchNo,
        producedOn: demo.getDate(STOCKED_BATCH.producedDay),
        expiresOn: demo.getDate(STOCKED_BATCH.expiryDay),
      },
    ],
  });
  await returnFirstBatch(demo, purchase, {
    qty: 2,
    reason: '灭菌包装破损',
    qualityStatus: 'nonconforming',
  });

  const sale = await approveOrder(
    demo,
    await draftSale(demo, customer, [product]),
  );
  await shipOrder(demo, sale);
  await returnFirstBatch(demo, sale, {qty: 3, reason: '手术取消，原包装退回'});
}

async function seedColdChainRefusal(demo) {
  const order = await createPurchase(demo, [findProduct(demo, 'CR-0025')]);
  const [{id: orderLineId, qty}] = order.lines;
  await demo.warehouse.create(`/orders/${order.id}/receive`, {
    lines: [],
    refusals: [{orderLineId, qty, batchNo: 'C2411', reason: '在途温度超标'}],
    transport: {
      ...buildTransport(demo),
      maxCelsius: 13.6,
      arrivalCelsius: 11.2,
    },
  });
}

/** Open orders for the sample barcodes, two returns and a refused cold-chain delivery. */
export async function seedFulfilment(demo) {
  const products = Object.keys(UDI_DI_BY_SKU).map(sku =>
    findProduct(demo, sku),
  );
  const hospital = demo.customers.find(({type}) => type === 'hospital');
  demo.setDay(0);
  await assignUdiCodes(demo);
  await seedReturns(demo, hospital, products[0]);
  await seedColdChainRefusal(demo);
  await createPurchase(demo, products);
  await approveOrder(demo, await draftSale(demo, hospital, products));
}
