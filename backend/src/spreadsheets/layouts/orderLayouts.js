import {dateCell, defineLabels, integerCell, moneyCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {orderKindCell, orderStatusCell} from './enumCells.js';
import {
  counterpartyColumn,
  orderNoColumn,
  productColumns,
  unitColumn,
} from './exportColumns.js';

const headerColumns = [
  orderNoColumn,
  defineColumn('createdOn', 'Date | 下单日期', dateCell),
  counterpartyColumn,
  defineColumn('status', 'Status | 状态', orderStatusCell),
];

export const orderLayout = {
  titles: defineLabels('Orders', '订单'),
  columns: [
    ...headerColumns,
    defineColumn('kind', 'Order type | 订单类型', orderKindCell),
    defineColumn('totalFen', 'Total | 订单金额', moneyCell),
    defineColumn('creditNoteTotalFen', 'Credited | 冲减金额', moneyCell),
    defineColumn('paidFen', 'Paid | 已结算金额', moneyCell),
    defineColumn('dueOn', 'Due date | 到期日', dateCell),
    defineColumn('invoiceNo', 'Invoice number | 发票号'),
    defineColumn('authorName', 'Created by | 制单人'),
    defineColumn('approverName', 'Approved by | 审批人'),
    defineColumn('approvedOn', 'Approved on | 审批日期', dateCell),
    defineColumn('notes', 'Notes | 备注'),
  ],
};

export const orderLineLayout = {
  titles: defineLabels('Order lines', '订单明细'),
  columns: [
    ...headerColumns,
    ...productColumns,
    unitColumn,
    defineColumn('qty', 'Quantity | 数量', integerCell),
    defineColumn('unitPriceFen', 'Unit price | 单价', moneyCell),
    defineColumn('amountFen', 'Amount | 金额', moneyCell),
    defineColumn(
      'fulfilledQty',
      'Shipped or received | 已出入库数量',
      integerCell,
    ),
    defineColumn('returnedQty', 'Returned | 退回数量', integerCell),
  ],
};
