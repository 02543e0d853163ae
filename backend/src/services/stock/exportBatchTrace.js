import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {defineLabels, integerCell} from '../../spreadsheets/cellTypes.js';
import {defineColumn} from '../../spreadsheets/columns.js';
import {getRecord} from '../common/records.js';
import {createExportFile} from '../exports/createExportFile.js';
import {traceBatch} from './traceBatch.js';

const LAYOUT = {
  titles: defineLabels('Batch trace', '批次流向'),
  columns: [
    defineColumn('productName', 'Product | 产品名称'),
    defineColumn('spec', 'Specification | 规格型号'),
    defineColumn('batchNo', 'Batch number | 生产批号'),
    defineColumn('name', 'Customer | 客户名称'),
    defineColumn('contactName', 'Contact | 联系人'),
    defineColumn('phone', 'Phone | 联系电话'),
    defineColumn('address', 'Address | 地址'),
    defineColumn('orderNumbers', 'Orders | 销售单号'),
    defineColumn('qty', 'Shipped | 出库数量', integerCell),
    defineColumn('returnedQty', 'Returned | 退回数量', integerCell),
    defineColumn('unreturnedQty', 'Not returned | 未退回数量', integerCell),
    defineColumn('serialNumbers', 'Serial numbers not returned | 未退回序列号'),
  ],
};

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
  return createExportFile(context, LAYOUT, records);
}
