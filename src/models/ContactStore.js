import {makeObservable} from 'mobx';
import {createContactsApi} from '../services/api/contactsApi';
import {groupBy} from '../utils/collections';
import {MasterRecordStore} from './MasterRecordStore';
import {retainedComputed} from './retainedComputed';

export const EMPTY_CONTACT = {name: '', title: '', phone: '', note: ''};

export class ContactStore extends MasterRecordStore {
  constructor(workspace) {
    super(
      workspace,
      {
        name: 'contacts',
        api: createContactsApi(workspace.client),
        readPermission: 'customers.read',
      },
      EMPTY_CONTACT,
    );
    makeObservable(this, {contactsByCustomerId: retainedComputed});
  }

  get contactsByCustomerId() {
    return groupBy(
      [...this.activeRecords, ...this.archivedRecords],
      contact => contact.customerId,
    );
  }

  /** In alphabetical order, with archived contacts last. */
  getCustomerContacts(customerId) {
    return this.contactsByCustomerId.get(customerId) ?? [];
  }
}
