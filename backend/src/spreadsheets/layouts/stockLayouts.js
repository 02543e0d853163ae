import {dateCell, defineLabels, integerCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {batchStatusCell, moveReasonCell} from './enumCells.js';
import {
  batchNumberColumns,
  counterpartyColumn,
  productColumns,
  unitColumn,
} from './exportColumns.js';

const quantityColumns = [
  unitColumn,
  defineColumn('qtyOnHand', 'On hand | 在库数量', integerCell),
  defineColumn('saleableQty', 'Saleable | 可售数量', integerCell),
];

export const stockLayout = {
  titles: defineLabels('Stock', '库存'),
  columns: [
    ...productColumns,
    defineColumn('manufacturer', 'Manufacturer | 生产企业'),
    ...quantityColumns,
    defineColumn('claimedQty', 'To ship | 待出库', integerCell),
    defineColumn('minStock', 'Minimum stock | 最低库存', integerCell),
    defineColumn('earliestExpiresOn', 'Earliest expiry | 最近效期', dateCell),
  ],
};

export const batchLayout = {
  titles: defineLabels('Batches', '批次'),
  columns: [
    ...productColumns,
    ...batchNumberColumns,
    defineColumn('producedOn', 'Production date | 生产日期', dateCell),
    defineColumn('expiresOn', 'Expiry date | 有效期至', dateCell),
    ...quantityColumns,
    defineColumn('quarantinedQty', 'Quarantined | 隔离数量', integerCell),
    defineColumn('blockReason', 'Blocked | 停售状态', batchStatusCell),
    defineColumn('holdReason', 'Reason | 停售原因'),
  ],
};

export const stockMoveLayout = {
  titles: defineLabels('Stock movements', '库存流水'),
  columns: [
    defineColumn('postedOn', 'Date | 日期', dateCell),
    defineColumn('documentNo', 'Document number | 单据号'),
    defineColumn('reason', 'Type | 类型', moveReasonCell),
    ...productColumns,
    ...batchNumberColumns,
    unitColumn,
    defineColumn('delta', 'Quantity | 变动数量', integerCell),
    counterpartyColumn,
    defineColumn('userName', 'Recorded by | 经办人'),
    defineColumn('note', 'Notes | 备注'),
  ],
};

export const batchTraceLayout = {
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
