import {randomUUID} from 'node:crypto';

// Each function takes a client with `read` and `create`, and builds records
// through the API.

export function createCertificate(client, fields) {
  return client.create('/certificates', {
    number: `NO-${randomUUID().slice(0, 8)}`,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    ...fields,
  });
}

/** A hospital with a valid licence and permit; `permit` overrides the latter. */
export async function createLicensedCustomer(client, {permit, ...fields} = {}) {
  const customer = await client.create('/customers', {
    name: 'Binjiang Hospital',
    type: 'hospital',
    ...fields,
  });
  const owner = {ownerType: 'customer', ownerId: customer.id};
  await createCertificate(client, {...owner, type: 'business_licence'});
  await createCertificate(client, {
    ...owner,
    type: 'institution_permit',
    ...permit,
  });
  return customer;
}

export async function createLicensedSupplier(client, {permit, ...fields} = {}) {
  const partner = await client.create('/partners', {
    name: 'Anjie Medical',
    ...fields,
  });
  const owner = {ownerType: 'partner', ownerId: partner.id};
  await createCertificate(client, {...owner, type: 'business_licence'});
  await createCertificate(client, {
    ...owner,
    type: 'production_permit',
    coveredClasses: ['I', 'II', 'III', 'drug'],
    ...permit,
  });
  return partner;
}

export async function createRegisteredProduct(
  client,
  {registration, ...fields} = {},
) {
  const {id} = await client.create('/products', {
    sku: `SKU-${randomUUID().slice(0, 8)}`,
    name: 'Locking plate',
    deviceClass: 'III',
    ...fields,
  });
  await createCertificate(client, {
    ownerType: 'product',
    ownerId: id,
    type: 'registration',
    ...registration,
  });
  return client.read(`/products/${id}`);
}

/**
 * A draft with `lines`, or with one line of `qty` × `unitPriceFen`. Creates the
 * counterparty and the product unless they are given.
 */
export async function createDraftOrder(client, options = {}) {
  const {
    kind = 'sales',
    counterparty,
    product,
    qty = 10,
    unitPriceFen = 10_000,
    lines,
  } = options;
  const createCounterparty =
    kind === 'sales' ? createLicensedCustomer : createLicensedSupplier;
  const {id: counterpartyId} =
    counterparty ?? (await createCounterparty(client));
  if (lines) {
    return client.create('/orders', {kind, counterpartyId, lines});
  }
  const {id: productId} = product ?? (await createRegisteredProduct(client));
  return client.create('/orders', {
    kind,
    counterpartyId,
    lines: [{productId, qty, unitPriceFen}],
  });
}

export async function createSubmittedOrder(client, options) {
  const order = await createDraftOrder(client, options);
  return client.create(`/orders/${order.id}/submit`);
}

export async function createApprovedOrder(client, options) {
  const order = await createSubmittedOrder(client, options);
  return client.create(`/orders/${order.id}/approve`);
}

/** Buys and receives one batch of `product`, and returns the batch. */
export async function receiveBatch(client, product, fields = {}) {
  const entry = {batchNo: 'L01', expiresOn: '2098-12-31', qty: 100, ...fields};
  const order = await createApprovedOrder(client, {
    kind: 'purchase',
    product,
    qty: entry.qty,
  });
  await client.create(`/orders/${order.id}/receive`, {
    lines: [{orderLineId: order.lines[0].id, ...entry}],
  });
  const {items} = await client.read('/batches', {productId: product.id});
  return items.findLast(batch => batch.batchNo === entry.batchNo);
}

/** Sells and ships `qty` of `batch`, and returns the order. */
export async function shipBatch(client, batch, {qty = 10, ...options} = {}) {
  const order = await createApprovedOrder(client, {
    product: {id: batch.productId},
    qty,
    ...options,
  });
  return client.create(`/orders/${order.id}/ship`, {
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty}],
  });
}
