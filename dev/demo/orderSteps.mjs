const LINE_VALUE_FEN = 900_000;
const TRANSIT_DURATION_MS = 5 * 3_600_000;

/** A quantity worth about LINE_VALUE_FEN, rounded as buyers order. */
export function getUsualQty(product) {
  const qty = Math.min(300, Math.ceil(LINE_VALUE_FEN / product.priceFen));
  return qty > 20 ? Math.round(qty / 10) * 10 : qty;
}

function getRep(demo, customerId) {
  const {ownerId} = demo.customers.find(customer => customer.id === customerId);
  return demo.reps.find(rep => rep.user.id === ownerId);
}

export function draftSale(demo, customer, products) {
  const lines = products.map(product => ({
    productId: product.id,
    qty: getUsualQty(product),
    unitPriceFen: product.priceFen,
  }));
  return getRep(demo, customer.id).create('/orders', {
    kind: 'sales',
    counterpartyId: customer.id,
    lines,
  });
}

export function draftPurchase(demo, supplier, products) {
  const lines = products.map(product => ({
    productId: product.id,
    qty: getUsualQty(product) * 3,
    unitPriceFen: Math.round(product.priceFen * 0.07) * 10,
  }));
  return demo.warehouse.create('/orders', {
    kind: 'purchase',
    counterpartyId: supplier.id,
    lines,
  });
}

export function submitOrder(demo, order) {
  const author =
    order.kind === 'sales'
      ? getRep(demo, order.counterpartyId)
      : demo.warehouse;
  return author.create(`/orders/${order.id}/submit`);
}

export async function approveOrder(demo, order) {
  await submitOrder(demo, order);
  const {excessFen} = await demo.manager.read(`/orders/${order.id}/credit`);
  return demo.manager.create(`/orders/${order.id}/approve`, {
    confirmedExcessFen: excessFen,
  });
}

function buildReceiptEntries(demo, line, day) {
  const product = demo.products.find(({id}) => id === line.productId);
  const producedOn = demo.getDate(day - demo.random.getInteger(20, 90));
  const remainingDays =
    product.catalogCode === '6840'
      ? demo.random.getInteger(140, 230)
      : demo.random.getInteger(300, 1100);
  const entry = {
    orderLineId: line.id,
    batchNo: product.sku[0] + producedOn.slice(2).replaceAll('-', ''),
    producedOn,
    expiresOn: product.hasExpiry ? demo.getDate(day + remainingDays) : null,
    qty: line.qty,
  };
  if (!product.isSerialized) {
    return [{...entry, batchNo: `${entry.batchNo}${demo.random.getDigits(2)}`}];
  }
  return Array.from({length: line.qty}, () => ({
    ...entry,
    qty: 1,
    serialNo: `SN${demo.random.getDigits(8)}`,
  }));
}

export function buildTransport(demo) {
  const departedAt = new Date(demo.dependencies.getNow() - TRANSIT_DURATION_MS);
  return {
    mode: 'refrigerated_vehicle',
    departedAt: departedAt.toISOString(),
    minCelsius: 3.2,
    maxCelsius: 5.8,
    arrivalCelsius: 4.5,
  };
}

export function receiveOrder(demo, order, day) {
  const lines = order.lines.flatMap(line =>
    buildReceiptEntries(demo, line, day),
  );
  const hasColdChain = demo.products.some(
    ({id, isColdChain}) =>
      isColdChain && order.lines.some(line => line.productId === id),
  );
  return demo.warehouse.create(`/orders/${order.id}/receive`, {
    lines,
    transport: hasColdChain ? buildTransport(demo) : undefined,
  });
}

/** Ships what the server proposes for the first `lineCount` lines. */
export async function shipOrder(demo, order, lineCount = order.lines.length) {
  const proposal = await demo.warehouse.read(
    `/orders/${order.id}/shipment-proposal`,
  );
  const lines = proposal.lines
    .slice(0, lineCount)
    .flatMap(({orderLineId, allocations}) =>
      allocations.map(allocation => ({orderLineId, ...allocation})),
    );
  return demo.warehouse.create(`/orders/${order.id}/ship`, {
    lines,
    delivery: {carrier: '顺丰医药供应链', contactName: '王老师'},
  });
}

export function payOrder(demo, order, amountFen = order.totalFen) {
  return demo.finance.create('/payments', {
    orderId: order.id,
    amountFen,
    reference: demo.random.getDigits(10),
  });
}
