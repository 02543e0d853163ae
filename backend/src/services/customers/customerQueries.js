import {customers} from '../../models/customers.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {formatCounterparty} from '../orders/counterparties.js';
import {getCustomerScope} from './customerScope.js';

export function loadCustomer(context, id, {lock} = {}) {
  return getRecord(context, customers, id, {
    scope: getCustomerScope(context),
    lock,
  });
}

export function listCustomers(context) {
  const {type, stage, ownerId} = context.query;
  return listRecords(context, customers, {
    conditions: [
      getCustomerScope(context),
      matchFields(customers, {type, stage, ownerId}),
    ],
    formatRows: rows => rows.map(row => formatCounterparty(row, context.user)),
  });
}

export async function getCustomer(context) {
  return formatCounterparty(
    await loadCustomer(context, context.params.id),
    context.user,
  );
}
