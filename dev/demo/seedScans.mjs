import {drawCertificateScan} from './drawCertificateScan.mjs';

const SCANNED_PRODUCT_COUNT = 12;

async function uploadScan(client, certificate, ownerName) {
  const buffer = await drawCertificateScan(certificate, ownerName);
  const {key} = await client.create('/media', {}, {buffer});
  return key;
}

async function addScan({manager}, certificate, ownerName) {
  await manager.update(`/certificates/${certificate.id}`, {
    version: certificate.version,
    imageKeys: [await uploadScan(manager, certificate, ownerName)],
  });
}

/** A rep's new customer, whose first order waits for the manager to verify its scans. */
async function seedFirstTradeReview(demo) {
  const [rep] = demo.reps;
  const customer = await rep.create('/customers', {
    name: '湖州苕溪骨科医院',
    type: 'hospital',
    region: '湖州',
  });
  const certificates = [
    {
      type: 'business_licence',
      number: '91330108MA2B0K7X44',
      issuer: '湖州市市场监督管理局',
      validFrom: demo.getDate(-900),
      validTo: null,
    },
    {
      type: 'institution_permit',
      number: 'PDY10023533050217A5212',
      issuer: '湖州市卫生健康委员会',
      validFrom: demo.getDate(-800),
      validTo: demo.getDate(1025),
    },
  ];
  for (const certificate of certificates) {
    await rep.create('/certificates', {
      ...certificate,
      ownerType: 'customer',
      ownerId: customer.id,
      imageKeys: [await uploadScan(rep, certificate, customer.name)],
    });
  }
  const order = await rep.create('/orders', {
    kind: 'sales',
    counterpartyId: customer.id,
    lines: demo.products.slice(0, 4).map(({id, priceFen}) => ({
      productId: id,
      qty: 2,
      unitPriceFen: priceFen,
    })),
  });
  await rep.create(`/orders/${order.id}/submit`);
}

/** Scans of the company's certificates and of some registrations. */
export async function seedScans(demo) {
  const {manager, company, products} = demo;
  demo.setDay(0);
  const {items} = await manager.read('/certificates', {ownerType: 'company'});
  for (const certificate of items) {
    await addScan(demo, certificate, company.name);
  }
  for (const {certificateId, name} of products.slice(
    0,
    SCANNED_PRODUCT_COUNT,
  )) {
    const registration = await manager.read(`/certificates/${certificateId}`);
    if (registration.imageKeys.length === 0) {
      await addScan(demo, registration, name);
    }
  }
  await seedFirstTradeReview(demo);
}
