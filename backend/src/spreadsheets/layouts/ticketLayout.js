import {defineLabels} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {ticketCategoryCell, ticketStatusCell} from './enumCells.js';
import {
  batchNumberColumns,
  dateTimeCell,
  productColumns,
} from './exportColumns.js';

export const ticketLayout = {
  titles: defineLabels('Service tickets', '售后工单'),
  columns: [
    defineColumn('ticketNo', 'Ticket number | 工单号'),
    defineColumn('createdAt', 'Opened | 创建时间', dateTimeCell),
    defineColumn('customerName', 'Customer | 客户名称'),
    ...productColumns,
    ...batchNumberColumns,
    defineColumn('category', 'Category | 类别', ticketCategoryCell),
    defineColumn('issue', 'Issue | 问题描述'),
    defineColumn('status', 'Status | 状态', ticketStatusCell),
    defineColumn('assigneeName', 'Assignee | 处理人'),
    defineColumn('resolution', 'Resolution | 处理结果'),
    defineColumn('closedAt', 'Closed | 关闭时间', dateTimeCell),
  ],
};
