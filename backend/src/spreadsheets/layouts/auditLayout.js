import {defineLabels} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {auditActionCell, auditTableCell} from './auditCells.js';
import {
  customerStageCell,
  customerTypeCell,
  partnerKindCell,
} from './counterpartyLayouts.js';
import * as cells from './enumCells.js';
import {dateTimeCell} from './exportColumns.js';
import {specialtyCell} from './specialtyCell.js';
import {deviceClassCell} from './tradeCells.js';

export const ENUM_CELLS_BY_TABLE = {
  batches: {holdStatus: cells.batchStatusCell},
  certificates: {
    coveredClasses: deviceClassCell,
    ownerType: cells.ownerTypeCell,
    type: cells.certificateTypeCell,
  },
  credit_notes: {kind: cells.statementEntryKindCell},
  customers: {stage: customerStageCell, type: customerTypeCell},
  invites: {role: cells.roleCell},
  opportunities: {stage: cells.opportunityStageCell},
  orders: {kind: cells.orderKindCell, status: cells.orderStatusCell},
  partners: {kind: partnerKindCell},
  payments: {kind: cells.paymentKindCell, method: cells.paymentMethodCell},
  products: {deviceClass: deviceClassCell, specialty: specialtyCell},
  service_tickets: {
    category: cells.ticketCategoryCell,
    status: cells.ticketStatusCell,
  },
  stock_documents: {reason: cells.moveReasonCell},
  touchpoints: {type: cells.touchpointTypeCell},
  users: {role: cells.roleCell},
};

export const auditLayout = {
  titles: defineLabels('Audit log', '操作日志'),
  columns: [
    defineColumn('createdAt', 'Time | 时间', dateTimeCell),
    defineColumn('userName', 'User | 操作人'),
    defineColumn('action', 'Action | 操作', auditActionCell),
    defineColumn('tableName', 'Record type | 记录类型', auditTableCell),
    defineColumn('recordName', 'Record | 记录'),
    defineColumn('changes', 'Changes | 变更内容'),
  ],
};
