import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {getRecord} from '../common/records.js';
import {
  getCounterpartyProfile,
  loadCounterparty,
} from '../orders/counterparties.js';
import {lockDescribedBatches} from './lockDescribedBatches.js';
import {postStockDocument} from './postStockDocument.js';
import {removeBatchStock} from './removeBatchStock.js';
import {formatBatch} from './stockQueries.js';
import {auditBatchMove} from './updateBatches.js';

// Returns of goods that were traded before the company used Lotwise. They move
// stock and name the counterparty, but credit nothing.

async function loadProfile(context, orderKind, counterpartyId) {
  return getCounterpartyProfile(
    await loadCounterparty(context, orderKind, counterpartyId),
  );
}

export async function returnToSupplier(context) {
  const counterparty = await loadProfile(
    context,
    'purchase',
    context.body.partnerId,
  );
  return removeBatchStock(context, 'return_to_supplier', {
    reason: 'supplier_return',
    counterparty,
  });
}

export async function receiveCustomerReturn(context) {
  const {customerId, reason, ...goods} = context.body;
  const counterparty = await loadProfile(context, 'sales', customerId);
  const product = await getRecord(context, products, goods.productId, {
    lock: true,
  });
  const [{batch, qty}] = await lockDescribedBatches(
    context,
    [{...goods, product}],
    () => '',
  );

  const move = {
    product,
    batch,
    delta: qty,
    quarantineDelta: qty,
    qualityStatus: 'uninspected',
    note: reason,
  };
  await postStockDocument(context, {
    reason: 'customer_return',
    moves: [move],
    counterparty,
  });
  auditBatchMove(context, 'customer_return', move);
  return formatBatch(await getRecord(context, batches, batch.id), context.user);
}
