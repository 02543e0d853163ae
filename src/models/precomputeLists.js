import {runInAction} from 'mobx';
import {splitIntoBatches} from '../utils/collections';

const RECORDS_PER_STEP = 1000;

/** Yields a step for each batch of `records`, which fills a memo through `getValue`. */
function* listMemoSteps(records, getValue) {
  for (const batch of splitIntoBatches(records, RECORDS_PER_STEP)) {
    yield () => batch.map(getValue);
  }
}

/** Yields functions that each compute one list, or part of it, from the earlier ones. */
function* listSteps(workspace) {
  const {
    batches,
    certificates,
    contacts,
    customers,
    finance,
    orders,
    payments,
    products,
    stock,
  } = workspace;
  yield () => customers.activeRecords;
  yield () => orders.ordersByKind;
  yield () => products.activeRecords;
  yield () => certificates.recordsByOwnerId;
  yield () => certificates.recordsByChainId;
  yield () => batches.batchesByProductId;
  yield* listMemoSteps(products.records, product => stock.getItem(product));
  yield () => stock.itemsByView;
  yield () => orders.ordersByCounterpartyId;
  yield () => contacts.contactsByCustomerId;
  yield () => payments.paymentsByOrderId;
  yield () => finance.ordersByKind;
  yield () => products.archivedRecords;
  yield () => products.lowStockRecords;
  yield () => products.specialties;
  yield () => certificates.recordsByExpiry;
  yield* listMemoSteps(certificates.records, certificate =>
    certificates.getSearchableRecord(certificate),
  );
  yield () => certificates.searchableRecords;
  yield () => certificates.recordsWithoutHistory;
}

/** Computes the longest lists before their first visit, and handles input between the steps. */
export async function precomputeLists(workspace) {
  for (const runStep of listSteps(workspace)) {
    await new Promise(resolve => setTimeout(resolve, 0));
    if (workspace.sync.isStopped) {
      return;
    }
    // Within an action, an unobserved computed is evaluated only once.
    runInAction(runStep);
  }
}
