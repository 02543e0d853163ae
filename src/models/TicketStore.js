import {computed, makeObservable} from 'mobx';
import {TICKET_ASSIGNEE_ROLES} from '../constants/tickets';
import {createTicketsApi} from '../services/api/ticketsApi';
import {getBatchLabel} from '../utils/batches';
import {sortBy} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {RecordStore} from './RecordStore';

// A ticket takes up to 13 KB, and a stored value at most 2 MB.
const TICKETS_PER_CHUNK = 100;

export const EMPTY_TICKET = {
  customerId: null,
  productId: null,
  batchId: null,
  issue: '',
  category: 'general',
  status: 'open',
  assigneeId: null,
  resolution: '',
};

function isUnresolved(ticket) {
  return ticket.status !== 'closed';
}

export class TicketStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'tickets',
      api: createTicketsApi(workspace.client),
      readPermission: 'tickets.read',
      chunkSize: TICKETS_PER_CHUNK,
    });
    makeObservable(this, {
      sortedRecords: computed,
      searchableRecords: computed,
    });
  }

  completeUnsentRecord(ticket) {
    const batch =
      ticket.batch?.id === ticket.batchId
        ? ticket.batch
        : this.workspace.batches.getById(ticket.batchId);
    return {
      ...EMPTY_TICKET,
      ticketNo: null,
      createdBy: this.workspace.user.id,
      closedAt: null,
      ...ticket,
      batch: batch ?? null,
    };
  }

  buildSearchKey({ticketNo, issue, batch, customerId, productId}) {
    const {customers, products} = this.workspace;
    const terms = [
      ticketNo,
      issue,
      batch && getBatchLabel(batch),
      customers.getById(customerId)?.searchKey,
      products.getById(productId)?.searchKey,
    ];
    return normalizeSearchText(terms.filter(Boolean).join(' '));
  }

  /** Unresolved tickets first, then newest first. */
  get sortedRecords() {
    return sortBy(
      this.records,
      ticket => `${Number(isUnresolved(ticket))} ${ticket.createdAt}`,
      'descending',
    );
  }

  get searchableRecords() {
    return this.sortedRecords.map(ticket => ({
      ...ticket,
      searchKey: this.buildSearchKey(ticket),
    }));
  }

  isUnassigned(ticket) {
    const {users} = this.workspace;
    return (
      isUnresolved(ticket) &&
      !users.isActiveInRole(ticket.assigneeId, TICKET_ASSIGNEE_ROLES)
    );
  }

  matchesFilter(ticket, name, value) {
    if (name === 'status' && value === 'unresolved') {
      return isUnresolved(ticket);
    }
    if (name === 'assigneeId' && value === 'unassigned') {
      return this.isUnassigned(ticket);
    }
    return value === undefined || ticket[name] === value;
  }

  /** Besides field values, `status` may be `unresolved` and `assigneeId` `unassigned`. */
  filterTickets(filters, tickets = this.sortedRecords) {
    const entries = Object.entries(filters);
    return tickets.filter(ticket =>
      entries.every(([name, value]) => this.matchesFilter(ticket, name, value)),
    );
  }

  getShippedBatchesQuery({customerId, productId}) {
    return {
      key: `shippedBatches/${customerId}/${productId}`,
      fetch: () => this.api.listShippedBatches({customerId, productId}),
    };
  }

  /** `shippedBatches`, followed by the product's other batches. */
  getBatchChoices(productId, shippedBatches = []) {
    const shippedIds = new Set(shippedBatches.map(batch => batch.id));
    const otherBatches = this.workspace.batches
      .getProductBatches(productId)
      .filter(batch => !shippedIds.has(batch.id));
    return [...shippedBatches, ...otherBatches].map(batch => ({
      ...batch,
      searchKey: normalizeSearchText(getBatchLabel(batch)),
    }));
  }

  /** Starting an unassigned ticket also assigns it to the user. */
  startTicket(ticket) {
    const assigneeId = this.isUnassigned(ticket)
      ? this.workspace.user.id
      : ticket.assigneeId;
    return this.updateRecord(ticket, {status: 'in_progress', assigneeId});
  }
}
