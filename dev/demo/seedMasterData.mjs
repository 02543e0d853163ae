import {createCreditCode} from './createCreditCode.mjs';
import {CUSTOMERS, SUPPLIERS} from './data/counterparties.mjs';
import {PRODUCTS} from './data/products.mjs';
import {getUsualQty} from './orderSteps.mjs';

const VALIDITY_DAYS = 5 * 365;
const STREETS = [
  '解放路',
  '中山北路',
  '文一西路',
  '人民大道',
  '环城东路',
  '科技园路',
];

// The days until the first permit or registration of these records ends.
const REMAINING_DAYS_BY_NAME = {
  宁波永安医疗器械贸易有限公司: -12,
  绍兴镜湖人民医院: 24,
  常州锐合外科器械有限公司: 41,
  一次性使用喉罩: 53,
};

function addCertificate(
  demo,
  ownerType,
  owner,
  {remainingDays = demo.random.getInteger(200, 1500), ...fields},
) {
  return demo.manager.create('/certificates', {
    ownerType,
    ownerId: owner.id,
    issuer: `${owner.region ?? '杭州'}市市场监督管理局`,
    validFrom: demo.getDate(remainingDays - VALIDITY_DAYS),
    validTo: demo.getDate(remainingDays),
    ...fields,
  });
}

function buildPermits({random}, party) {
  if (party.kind) {
    const number = `苏药监械生产许2022${random.getDigits(4)}号`;
    return [
      {
        type: 'production_permit',
        number,
        coveredClasses:
          party.category === '药品' ? ['drug'] : ['I', 'II', 'III'],
      },
    ];
  }
  if (['hospital', 'clinic', 'other'].includes(party.type)) {
    const number = `PDY${random.getDigits(14)}A${random.getDigits(4)}`;
    return [
      {
        type: 'institution_permit',
        number,
        issuer: `${party.region}市卫生健康委员会`,
      },
    ];
  }
  return [
    {
      type: 'device_trading_permit',
      number: `浙药监械经营许2022${random.getDigits(4)}号`,
    },
    {
      type: 'device_trading_filing',
      number: `浙药监械经营备2021${random.getDigits(4)}号`,
      validTo: null,
    },
    {type: 'drug_trading_permit', number: `浙AA57${random.getDigits(6)}`},
  ];
}

async function addPartyCertificates(demo, ownerType, party) {
  const number = party.socialCreditCode ?? party.licenceNo;
  await addCertificate(demo, ownerType, party, {
    type: 'business_licence',
    number,
    validTo: null,
  });
  for (const [index, permit] of buildPermits(demo, party).entries()) {
    const remainingDays =
      index === 0 ? REMAINING_DAYS_BY_NAME[party.name] : undefined;
    await addCertificate(demo, ownerType, party, {...permit, remainingDays});
  }
}

function buildContactDetails({random}, region) {
  return {
    address: `${region}市${random.getItem(STREETS)}${random.getInteger(8, 699)}号`,
    phone: `0571-5550${random.getDigits(4)}`,
    socialCreditCode: createCreditCode(random),
  };
}

function buildRegistration({random}, {name, deviceClass, catalogCode}) {
  const registration = {
    type: 'registration',
    issuer: '国家药品监督管理局',
    remainingDays: REMAINING_DAYS_BY_NAME[name],
  };
  const serial =
    (catalogCode === '6840' ? '40' : catalogCode.slice(0, 2)) +
    random.getDigits(4);
  return {
    ...registration,
    ...{
      I: {
        number: `苏常械备2021${random.getDigits(4)}`,
        issuer: '常州市市场监督管理局',
        validTo: null,
      },
      II: {number: `苏械注准20232${serial}`, issuer: '江苏省药品监督管理局'},
      III: {number: `国械注准20233${serial}`},
      drug: {number: `国药准字H2023${random.getDigits(4)}`},
    }[deviceClass],
  };
}

async function addProduct(demo, fields, manufacturer) {
  const isEquipment = fields.unit === '台';
  const isColdChain = fields.name.endsWith('试剂盒');
  const sameKindProduct = demo.products.find(({name}) => name === fields.name);
  const product = await demo.warehouse.create('/products', {
    ...fields,
    manufacturer,
    registrant: manufacturer,
    certificateId: sameKindProduct?.certificateId,
    minStock: getUsualQty(fields),
    isSerialized: isEquipment,
    hasExpiry: !isEquipment,
    isColdChain,
    storageConditions: isColdChain ? '2–8 ℃ 避光冷藏' : '常温、干燥',
  });
  if (!sameKindProduct) {
    await addCertificate(
      demo,
      'product',
      product,
      buildRegistration(demo, product),
    );
  }
  demo.products.push(await demo.warehouse.read(`/products/${product.id}`));
  return product.id;
}

/** Sets `demo.products`, `demo.suppliers` and `demo.customers`. */
export async function seedMasterData(demo) {
  Object.assign(demo, {products: [], suppliers: [], customers: []});
  await addPartyCertificates(demo, 'company', demo.company);

  for (const {specialty, ...fields} of SUPPLIERS) {
    const productIds = [];
    for (const product of PRODUCTS.filter(
      candidate => candidate.specialty === specialty,
    )) {
      productIds.push(await addProduct(demo, product, fields.name));
    }
    const supplier = await demo.warehouse.create('/partners', {
      ...fields,
      ...buildContactDetails(demo, fields.region),
      contactName: `${demo.random.getItem([...'周吴郑冯蒋沈韩杨'])}经理`,
      paymentTermDays: 45,
      productIds,
    });
    await addPartyCertificates(demo, 'partner', supplier);
    demo.suppliers.push(supplier);
  }

  for (const [index, fields] of CUSTOMERS.entries()) {
    const isHospital = fields.type === 'hospital';
    const customer = await demo.reps[index % demo.reps.length].create(
      '/customers',
      {
        ...fields,
        ...buildContactDetails(demo, fields.region),
        paymentTermDays: isHospital ? 60 : 30,
        creditLimitFen: isHospital ? 30_000_000 : 8_000_000,
      },
    );
    await addPartyCertificates(demo, 'customer', customer);
    demo.customers.push(customer);
  }
}
