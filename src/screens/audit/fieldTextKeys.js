// A field is labelled as on its own screen. The label of a field that is not
// listed here is the text `audit.fields.<field>`.

function prefixFields(prefix, fields) {
  return Object.fromEntries(fields.map(field => [field, `${prefix}.${field}`]));
}

const SHARED_LABEL_KEYS = {
  ...prefixFields('common.counterpartyFields', [
    'name',
    'region',
    'address',
    'phone',
    'socialCreditCode',
    'paymentTermDays',
  ]),
  ...prefixFields('orders.detail', ['createdBy', 'approvedBy', 'closedAt']),
  amountFen: 'finance.amount',
  archivedAt: 'common.archived',
  batchId: 'stock.batch',
  customerId: 'customers.customer',
  note: 'orders.notes',
  notes: 'orders.notes',
  orderId: 'finance.order',
  ownerId: 'customers.owner',
  partnerId: 'partners.partner',
  productId: 'products.product',
  qtyOnHand: 'stock.onHand',
  reason: 'common.reason',
  stage: 'customers.stage',
  status: 'stock.status',
  type: 'customers.type',
};

const LABEL_KEYS_BY_TABLE = {
  batches: {
    ...prefixFields('stock', [
      'batchNo',
      'serialNo',
      'producedOn',
      'expiresOn',
    ]),
    holdStatus: 'stock.status',
    quarantinedQty: 'stock.quarantined',
  },
  certificates: {
    ...prefixFields('certificates', [
      'ownerType',
      'number',
      'issuer',
      'validFrom',
      'validTo',
      'coveredClasses',
      'scopeCodes',
    ]),
    verifiedAt: 'certificates.verified',
  },
  contacts: {title: 'audit.fields.jobTitle'},
  customers: {creditLimitFen: 'customers.creditLimit'},
  orders: {
    creditNoteTotalFen: 'finance.credited',
    isOpeningBalance: 'orders.detail.openingBalance',
    lines: 'orders.editor.products',
    partnerId: 'orders.purchase.counterparty',
    terminationReason: 'common.reason',
    totalFen: 'orders.total',
  },
  partners: {
    ...prefixFields('partners', ['kind', 'category', 'contactName']),
    productIds: 'partners.products',
  },
  payments: {
    ...prefixFields('finance', ['method', 'reference']),
    paidOn: 'finance.date',
  },
  products: {
    ...prefixFields('products', [
      'name',
      'sku',
      'spec',
      'unit',
      'manufacturer',
      'registrant',
      'specialty',
      'deviceClass',
      'catalogCode',
      'udiDi',
      'minStock',
      'storageConditions',
      'isColdChain',
      'isSerialized',
      'hasExpiry',
    ]),
    certificateId: 'products.registration',
    priceFen: 'products.price',
  },
  stock_documents: {postedOn: 'finance.date'},
  service_tickets: {
    ...prefixFields('tickets', ['issue', 'category', 'resolution']),
    assigneeId: 'tickets.assignee',
  },
};

/** The text of an enum value is `<prefix>.<value>`. */
const ENUM_PREFIXES_BY_TABLE = {
  batches: {holdStatus: 'audit.holdStatuses'},
  certificates: {
    coveredClasses: 'common.deviceClasses',
    ownerType: 'certificates.ownerTypes',
    type: 'certificates.types',
  },
  credit_notes: {kind: 'audit.creditNoteKinds'},
  customers: {stage: 'customers.stages', type: 'common.counterpartyTypes'},
  invites: {role: 'common.roles'},
  opportunities: {stage: 'opportunities.stages'},
  orders: {kind: 'audit.orderKinds', status: 'orders.statuses'},
  partners: {kind: 'partners.kinds'},
  payments: {kind: 'audit.paymentKinds', method: 'finance.methods'},
  products: {deviceClass: 'common.deviceClasses'},
  service_tickets: {category: 'tickets.categories', status: 'tickets.statuses'},
  stock_documents: {reason: 'fulfilment.documentTitles'},
  touchpoints: {type: 'touchpoints.types'},
  users: {role: 'common.roles'},
};

export function getLabelKey(tableName, field) {
  return (
    LABEL_KEYS_BY_TABLE[tableName]?.[field] ??
    SHARED_LABEL_KEYS[field] ??
    `audit.fields.${field}`
  );
}

export function getEnumPrefix(tableName, field) {
  return ENUM_PREFIXES_BY_TABLE[tableName]?.[field];
}
