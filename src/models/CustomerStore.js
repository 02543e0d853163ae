import {computed, makeObservable} from 'mobx';
import {createCustomersApi} from '../services/api/customersApi';
import {MasterRecordStore} from './MasterRecordStore';
import {TimelineStore} from './TimelineStore';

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

function isSameText(first, second) {
  const normalizeText = text => text.trim().toLowerCase();
  return (
    normalizeText(first) !== '' &&
    normalizeText(first) === normalizeText(second)
  );
}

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
    this.timeline = new TimelineStore(workspace);
    makeObservable(this, {owners: computed, unassignedRecords: computed});
  }

  /** The users who can own a customer. */
  get owners() {
    return this.workspace.users.getActiveUsers(OWNER_ROLES);
  }

  /** Whether a customer or an opportunity lacks an owner who can work on it. */
  isUnassigned({ownerId}) {
    return (
      this.workspace.users.hasLoaded &&
      !this.owners.some(owner => owner.id === ownerId)
    );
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

  /** Needs a connection. Resolves to the new customer. */
  async createFromPartner(partner) {
    const customer = await this.sync.runAction(
      `${partner.id}/copy-to-customer`,
      {},
      body => this.api.copyPartner(partner.id, body),
    );
    this.cache.putRecords([customer]);
    await this.sync.syncNow();
    return customer;
  }

  /** Only the server knows other reps' customers; without it, this searches the device's. */
  async findDuplicates({name, socialCreditCode}) {
    const localDuplicates = this.records.filter(
      customer =>
        isSameText(name, customer.name) ||
        isSameText(socialCreditCode, customer.socialCreditCode),
    );
    if (this.sync.isDisconnected) {
      return localDuplicates;
    }
    try {
      const {items} = await this.api.findDuplicates({name, socialCreditCode});
      // The warning names each owner.
      if (items.length > 0 && !this.workspace.users.hasLoaded) {
        await this.sync.syncNow();
      }
      return items.length > 0 ? items : localDuplicates;
    } catch {
      return localDuplicates;
    }
  }

  /** Null if the role may not read sales, or the server lacks the customer. */
  getSalesQuery({id, version}) {
    if (version === 0 || !this.workspace.hasPermission('payments.read')) {
      return null;
    }
    return {key: `customers/${id}/sales`, fetch: () => this.api.getSales(id)};
  }
}
