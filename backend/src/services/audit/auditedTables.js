import {getTableColumns, getTableName, sql} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {certificates} from '../../models/certificates.js';
import {companies} from '../../models/companies.js';
import {contacts} from '../../models/contacts.js';
import {customers} from '../../models/customers.js';
import {invites} from '../../models/invites.js';
import {media} from '../../models/media.js';
import {opportunities} from '../../models/opportunities.js';
import {orders} from '../../models/orders.js';
import {partners} from '../../models/partners.js';
import {creditNotes, payments} from '../../models/payments.js';
import {products} from '../../models/products.js';
import {serviceTickets} from '../../models/serviceTickets.js';
import {stockDocuments} from '../../models/stockMoves.js';
import {touchpoints} from '../../models/touchpoints.js';
import {users} from '../../models/users.js';
import {BATCH_ACTIONS} from '../../rules/batchActions.js';

// openapi.json publishes these tables, fields and actions, and the app's tests
// require a text for each.

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'verify',
  'submit',
  'approve',
  'cancel',
  'close',
  'receive',
  'ship',
  'return',
  'correct',
  'adjust',
  'customer_return',
  ...BATCH_ACTIONS,
  'reassign',
  'deactivate',
  'reactivate',
  'revoke',
  'change_password',
  'issue_reset_code',
];

/** Bookkeeping, hashes, file contents and values that only follow from other records. */
export const UNAUDITED_FIELDS = new Set([
  'approvedOn',
  'balanceFen',
  'chainId',
  'claimedQty',
  'codeHash',
  'companyId',
  'content',
  'counterparty',
  'createdAt',
  'dueFen',
  'format',
  'heldAt',
  'holdBeforeRecall',
  'id',
  'isCurrent',
  'lastOrderAt',
  'lastTouchpointAt',
  'lastTouchpointType',
  'lastUsedAt',
  'ownerChanges',
  'paidFen',
  'renewalIndex',
  'saleableByExpiry',
  'scopeVersion',
  'searchKey',
  'snapshot',
  'thumbnail',
  'tokenVersion',
  'unitCostFen',
  'updatedAt',
  'uploadHash',
  'uploadedBy',
  'version',
]);

const CUSTOMER_PARENT = {field: 'customerId', table: customers};
const ORDER_PARENT = {field: 'orderId', table: orders};

/**
 * - `nameColumn` names a record; without it, the record takes its parent's name
 * - `parent` is the record whose history also lists the entries
 * - `extraFields` are audited although they are not columns
 */
const AUDITED_TABLES = [
  {table: customers, nameColumn: customers.name},
  {table: contacts, nameColumn: contacts.name, parent: CUSTOMER_PARENT},
  {table: touchpoints, parent: CUSTOMER_PARENT},
  {table: opportunities, nameColumn: opportunities.title},
  {table: partners, nameColumn: partners.name, extraFields: ['productIds']},
  {
    table: products,
    nameColumn: sql`concat_ws(' · ', ${products.name}, ${products.sku})`,
  },
  {table: certificates, nameColumn: certificates.number},
  {table: orders, nameColumn: orders.orderNo, extraFields: ['lines']},
  {
    table: batches,
    nameColumn: sql`concat_ws(' · ', ${batches.batchNo}, ${batches.serialNo})`,
    extraFields: ['reason'],
  },
  {table: stockDocuments, nameColumn: stockDocuments.documentNo},
  {table: payments, parent: ORDER_PARENT},
  {table: creditNotes, parent: ORDER_PARENT},
  {table: serviceTickets, nameColumn: serviceTickets.ticketNo},
  {table: media},
  {table: invites},
  {table: users, nameColumn: users.displayName},
  {table: companies},
];

export function findAuditedTable(tableName) {
  return AUDITED_TABLES.find(({table}) => getTableName(table) === tableName);
}

/** Returns `{fieldName: enumValues}`; the values are empty for a field that is no enum. */
function describeFields({table, extraFields = []}) {
  const columns = getTableColumns(table);
  return Object.fromEntries(
    [...Object.keys(columns), ...extraFields]
      .filter(name => !UNAUDITED_FIELDS.has(name))
      .map(name => [name, columns[name]?.enumValues ?? []]),
  );
}

export const AUDITED_FIELDS_BY_TABLE = Object.fromEntries(
  AUDITED_TABLES.map(auditedTable => [
    getTableName(auditedTable.table),
    describeFields(auditedTable),
  ]),
);
