import {computed, makeObservable} from 'mobx';
import {createCustomersApi} from '../services/api/customersApi';
import {MasterRecordStore} from './MasterRecordStore';

export const OWNER_ROLES = ['manager', 'sales'];

export const EMPTY_CUSTOMER = {
  name: '',
  type: 'hospital',
  stage: 'prospect',
  region: '',
  address: '',
  phone: '',
  socialCreditCode: '',
  paymentTermDays: 30,
  creditLimitFen: null,
};

export class CustomerStore extends MasterRecordStore {
  constructor(workspace) {
    super(
      workspace,
      {
        name: 'customers',
        api: createCustomersApi(workspace.client),
        readPermission: 'customers.read',
      },
      {
        ...EMPTY_CUSTOMER,
        ownerId: workspace.user.id,
        balanceFen: 0,
        lastOrderAt: null,
        lastTouchpointAt: null,
        lastTouchpointType: null,
        nextFollowUp: null,
        ownerChanges: [],
      },
    );
    makeObservable(this, {owners: computed, unassignedRecords: computed});
  }

  /** The users who can own a customer. */
  get owners() {
    return this.workspace.users.getActiveUsers(OWNER_ROLES);
  }

  /** Whether a customer or an opportunity lacks an owner who can work on it. */
  isUnassigned({ownerId}) {
    return !this.owners.some(owner => owner.id === ownerId);
  }

  get unassignedRecords() {
    return this.activeRecords.filter(customer => this.isUnassigned(customer));
  }

  /** Needs a connection. Resolves to `{customerCount, opportunityCount}`. */
  async reassignCustomers(customerIds, ownerId) {
    const result = await this.sync.runAction(
      'customers/reassign',
      {customerIds, ownerId},
      this.api.reassignCustomers,
    );
    await this.sync.syncNow();
    return result;
  }
}
