import {contacts} from '../../models/contacts.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {
  assertVersion,
  insertRecord,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {loadCustomer} from '../customers/customerQueries.js';
import {getContact} from './contactQueries.js';

export function buildContactSearchKey({name, phone}) {
  return buildSearchKey(name, [phone]);
}

export async function createContact(context) {
  const {body} = context;
  await loadCustomer(context, body.customerId);
  return insertRecord(context, contacts, {
    ...body,
    searchKey: buildContactSearchKey(body),
  });
}

export async function updateContact(context) {
  const {version, archivedAt, ...changes} = context.body;
  const contact = await getContact(context, {lock: true});
  assertVersion(contact, version);
  return updateRecord(context, contacts, contact, {
    ...changes,
    archivedAt: resolveArchivedAt(context, contact, archivedAt),
    searchKey: buildContactSearchKey({...contact, ...changes}),
  });
}
