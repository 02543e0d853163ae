import {getBatchLabel} from '../../utils/batches';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

const NAME_GETTER_BY_STORE = {
  batches: getBatchLabel,
  certificates: certificate => certificate.number,
  customers: customer => customer.name,
  opportunities: opportunity => opportunity.title,
  orders: order => order.orderNo,
  partners: partner => partner.name,
  payments: payment =>
    joinParts([formatMoney(payment.amountFen), payment.reference]),
  products: product => joinParts([product.name, product.spec]),
  users: user => user.displayName,
};

/** The stores that may hold the record that a field refers to. */
export const STORE_NAMES_BY_FIELD = {
  approvedBy: ['users'],
  assigneeId: ['users'],
  batchId: ['batches'],
  certificateId: ['certificates'],
  counterpartyId: ['customers', 'partners'],
  createdBy: ['users'],
  customerId: ['customers'],
  opportunityId: ['opportunities'],
  orderId: ['orders'],
  ownerId: ['users', 'customers', 'partners', 'products'],
  partnerId: ['partners'],
  previousCertificateId: ['certificates'],
  productId: ['products'],
  productIds: ['products'],
  reversedPaymentId: ['payments'],
  usedBy: ['users'],
  userId: ['users'],
  verifiedBy: ['users'],
};

export function isReferenceField(field) {
  return /(Ids?|By)$/.test(field);
}

/** The name of the record `id` that `field` refers to, if it is cached. */
export function findRecordName(workspace, field, id) {
  if (id === workspace.company.id) {
    return workspace.company.name;
  }
  for (const storeName of STORE_NAMES_BY_FIELD[field] ?? []) {
    const record = workspace[storeName].getById(id);
    if (record) {
      return NAME_GETTER_BY_STORE[storeName](record);
    }
  }
  return undefined;
}
