function getCertificateNumbers(checks, ownerId, requirement) {
  return checks
    .filter(
      check =>
        check.ownerId === ownerId &&
        check.requirement === requirement &&
        check.status === 'valid',
    )
    .map(check => check.certificateNumber);
}

function buildPartySnapshot(
  {name, address, phone, licenceNo},
  partyId,
  checks,
) {
  const [licenceNumber] = getCertificateNumbers(checks, partyId, 'licence');
  return {
    name,
    address,
    phone,
    licenceNo: licenceNumber ?? licenceNo ?? '',
    permitNumbers: getCertificateNumbers(checks, partyId, 'permit'),
  };
}

function buildLineSnapshot(
  {product, batch, delta, orderLine, note = ''},
  checks,
) {
  const [registrationNo = ''] = getCertificateNumbers(
    checks,
    product.id,
    'registration',
  );
  return {
    productId: product.id,
    sku: product.sku,
    name: product.name,
    spec: product.spec,
    unit: product.unit,
    manufacturer: product.manufacturer,
    registrant: product.registrant,
    registrationNo,
    udiDi: product.udiDi,
    storageConditions: product.storageConditions,
    batchId: batch.id,
    batchNo: batch.batchNo,
    serialNo: batch.serialNo,
    producedOn: batch.producedOn,
    expiresOn: batch.expiresOn,
    delta,
    unitPriceFen: orderLine?.unitPriceFen ?? null,
    note,
  };
}

/** What a stock document shows, copied so that later edits cannot change it. */
export function buildDocumentSnapshot(
  {company, user},
  {moves, order, checks = []},
) {
  return {
    company: buildPartySnapshot(company, company.id, checks),
    counterparty: order
      ? buildPartySnapshot(order.counterparty, order.counterpartyId, checks)
      : null,
    orderNo: order?.orderNo ?? null,
    userName: user.displayName,
    lines: moves.map(move => buildLineSnapshot(move, checks)),
  };
}
