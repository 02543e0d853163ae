import {contacts} from '../../models/contacts.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

export function getContact(context, {lock} = {}) {
  return getRecord(context, contacts, context.params.id, {
    scope: getCustomerChildScope(context, contacts.customerId),
    lock,
  });
}

export function listContacts(context) {
  const {customerId} = context.query;
  return listRecords(context, contacts, {
    conditions: [
      getCustomerPageScope(context, contacts.customerId),
      matchFields(contacts, {customerId}),
    ],
  });
}
