import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {batchTraceLayout} from '../../spreadsheets/layouts/stockLayouts.js';
import {getRecord} from '../common/records.js';
import {traceBatch} from '../stock/traceBatch.js';
import {createExportFile} from './createExportFile.js';

/** One row for each customer that received the batch. */
export async function exportBatchTrace(context) {
  const {productId, batchNo} = await getRecord(
    context,
    batches,
    context.params.id,
  );
  const product = await getRecord(context, products, productId);
  const {recipients} = await traceBatch(context);
  const records = recipients.map(recipient => ({
    ...recipient,
    productName: product.name,
    spec: product.spec,
    batchNo,
    orderNumbers: recipient.orders.map(order => order.orderNo).join(', '),
    unreturnedQty: recipient.qty - recipient.returnedQty,
    serialNumbers: recipient.serialNumbers.join(', '),
  }));
  return createExportFile(context, batchTraceLayout, records);
}
