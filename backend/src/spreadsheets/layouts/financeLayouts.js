import {dateCell, defineLabels, integerCell, moneyCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {
  orderKindCell,
  paymentKindCell,
  paymentMethodCell,
  statementEntryKindCell,
} from './enumCells.js';
import {counterpartyColumn, orderNoColumn} from './exportColumns.js';

const unsettledColumns = [
  defineColumn('owedFen', 'Outstanding | 未结金额', moneyCell),
  defineColumn('notDue', 'Not due | 未到期', moneyCell),
  defineColumn('days1To30', '1–30 days overdue | 逾期 1–30 天', moneyCell),
  defineColumn('days31To60', '31–60 days overdue | 逾期 31–60 天', moneyCell),
  defineColumn('days61To90', '61–90 days overdue | 逾期 61–90 天', moneyCell),
  defineColumn(
    'daysOver90',
    'Over 90 days overdue | 逾期 90 天以上',
    moneyCell,
  ),
  defineColumn('depositFen', 'Deposit | 预收预付', moneyCell),
  defineColumn('refundDueFen', 'Refund due | 待退款', moneyCell),
];

export const orderBalanceLayout = {
  titles: defineLabels('Balances by order', '往来余额明细'),
  columns: [
    orderNoColumn,
    counterpartyColumn,
    defineColumn('invoiceNo', 'Invoice number | 发票号'),
    defineColumn('approvedOn', 'Approved on | 审批日期', dateCell),
    defineColumn('dueOn', 'Due date | 到期日', dateCell),
    defineColumn('totalFen', 'Total | 订单金额', moneyCell),
    defineColumn('creditNoteTotalFen', 'Credited | 冲减金额', moneyCell),
    defineColumn('paidFen', 'Paid | 已结算金额', moneyCell),
    ...unsettledColumns,
  ],
};

export const counterpartyBalanceLayout = {
  titles: defineLabels('Balances by company', '往来余额汇总'),
  columns: [
    counterpartyColumn,
    defineColumn('orderCount', 'Orders | 订单数', integerCell),
    ...unsettledColumns,
  ],
};

export const paymentLayout = {
  titles: defineLabels('Payments', '收付款记录'),
  columns: [
    defineColumn('paidOn', 'Date | 日期', dateCell),
    counterpartyColumn,
    orderNoColumn,
    defineColumn('orderKind', 'Order type | 订单类型', orderKindCell),
    defineColumn('kind', 'Type | 类型', paymentKindCell),
    defineColumn('amountFen', 'Amount | 金额', moneyCell),
    defineColumn('method', 'Method | 结算方式', paymentMethodCell),
    defineColumn('reference', 'Reference | 流水号'),
    defineColumn('reason', 'Reason for reversal | 冲销原因'),
    defineColumn('userName', 'Recorded by | 经办人'),
  ],
};

export const statementLayout = {
  titles: defineLabels('Statement', '对账单'),
  columns: [
    counterpartyColumn,
    defineColumn('postedOn', 'Date | 日期', dateCell),
    defineColumn('kind', 'Entry | 摘要', statementEntryKindCell),
    orderNoColumn,
    defineColumn('note', 'Invoice or reference | 发票号或流水号'),
    defineColumn('amountFen', 'Amount | 发生额', moneyCell),
    defineColumn('balanceFen', 'Balance | 余额', moneyCell),
  ],
};
