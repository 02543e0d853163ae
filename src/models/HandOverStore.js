import {computed, makeObservable} from 'mobx';
import {isOpenStage} from '../utils/opportunities';
import {normalizeSearchText} from '../utils/search';

const MAX_ITEMS_PER_REQUEST = 5000;

/**
 * @typedef {object} HandOverItem
 * @property {'customers' | 'opportunities' | 'tickets'} kind
 * @property {string} id
 * @property {string} title
 * @property {string | null} formerOwnerId
 * @property {string} searchKey
 * @property {object} record
 */

function createItem(kind, record, title, formerOwnerId) {
  const searchKey = record.searchKey ?? normalizeSearchText(title);
  return {kind, id: record.id, title, formerOwnerId, searchKey, record};
}

function isOpenOpportunity({stage}) {
  return isOpenStage(stage);
}

function getRecordIds(items) {
  const getIds = kind =>
    items.filter(item => item.kind === kind).map(item => item.id);
  return {
    customerIds: getIds('customers'),
    opportunityIds: getIds('opportunities'),
    ticketIds: getIds('tickets'),
  };
}

/** The customers, open opportunities and unresolved tickets that users hold. */
export class HandOverStore {
  constructor(workspace, api) {
    this.workspace = workspace;
    this.api = api;
    makeObservable(this, {
      openOpportunities: computed,
      unassignedRecords: computed,
      unassignedItems: computed,
    });
  }

  get openOpportunities() {
    return this.workspace.opportunities.records.filter(isOpenOpportunity);
  }

  countOpenOpportunities(customerId) {
    return this.workspace.opportunities
      .getCustomerOpportunities(customerId)
      .filter(isOpenOpportunity).length;
  }

  getUserRecords(userId) {
    const {customers, tickets} = this.workspace;
    const isOwned = record => record.ownerId === userId;
    return {
      customers: customers.activeRecords.filter(isOwned),
      opportunities: this.openOpportunities.filter(isOwned),
      tickets: tickets.filterTickets({
        assigneeId: userId,
        status: 'unresolved',
      }),
    };
  }

  get unassignedRecords() {
    const {customers, tickets} = this.workspace;
    return {
      customers: customers.unassignedRecords,
      opportunities: this.openOpportunities.filter(record =>
        customers.isUnassigned(record),
      ),
      tickets: tickets.filterTickets({assigneeId: 'unassigned'}),
    };
  }

  /**
   * Omits an opportunity whose customer is listed, because it moves with it.
   * @returns {HandOverItem[]}
   */
  get unassignedItems() {
    const {customers, opportunities, tickets} = this.unassignedRecords;
    const customerIds = new Set(customers.map(customer => customer.id));
    return [
      ...customers.map(record =>
        createItem('customers', record, record.name, record.ownerId),
      ),
      ...opportunities
        .filter(record => !customerIds.has(record.customerId))
        .map(record =>
          createItem('opportunities', record, record.title, record.ownerId),
        ),
      ...tickets.map(record => ({
        ...createItem('tickets', record, record.issue, record.assigneeId),
        searchKey: this.workspace.tickets.buildSearchKey(record),
      })),
    ];
  }

  /** Gives customers and opportunities to `ownerId`, and tickets to `assigneeId`. */
  async reassignItems(items, {ownerId, assigneeId}) {
    const {sync} = this.workspace;
    for (let index = 0; index < items.length; index += MAX_ITEMS_PER_REQUEST) {
      const recordIds = getRecordIds(
        items.slice(index, index + MAX_ITEMS_PER_REQUEST),
      );
      await sync.runAction(
        'hand-overs',
        {...recordIds, ownerId, assigneeId},
        this.api.handOverRecords,
      );
    }
    await sync.syncNow();
  }
}
