import {computed} from 'mobx';

/** A computed that keeps its value while no screen observes it, for long lists. */
export const retainedComputed = computed({keepAlive: true});

const LIST_READERS = [
  ({customers}) => customers.activeRecords,
  ({orders}) => orders.ordersByKind,
  ({products}) => products.activeRecords,
  ({certificates}) => certificates.recordsByOwnerId,
  ({certificates}) => certificates.recordsByChainId,
  ({batches}) => batches.batchesByProductId,
  ({stock}) => stock.itemsByView,
  ({orders}) => orders.ordersByCounterpartyId,
  ({contacts}) => contacts.contactsByCustomerId,
  ({payments}) => payments.paymentsByOrderId,
  ({finance}) => finance.ordersByKind,
  ({products}) => products.archivedRecords,
  ({products}) => products.lowStockRecords,
  ({products}) => products.specialties,
  ({certificates}) => certificates.recordsByExpiry,
  ({certificates}) => certificates.searchableRecords,
  ({certificates}) => certificates.recordsWithoutHistory,
];

/** Computes the longest lists before their first visit, each in a task of its own. */
export async function precomputeLists(workspace) {
  for (const readList of LIST_READERS) {
    await new Promise(resolve => setTimeout(resolve, 0));
    if (workspace.sync.isStopped) {
      return;
    }
    readList(workspace);
  }
}
