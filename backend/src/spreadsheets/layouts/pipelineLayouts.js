import {dateCell, defineLabels, moneyCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {opportunityStageCell, touchpointTypeCell} from './enumCells.js';
import {dateTimeCell} from './exportColumns.js';

const ownerColumn = defineColumn('ownerName', 'Owner | 负责人');
const nextFollowUpColumn = defineColumn(
  'nextFollowUp',
  'Next follow-up | 下次跟进',
  dateCell,
);

export const opportunityLayout = {
  titles: defineLabels('Opportunities', '商机'),
  columns: [
    defineColumn('title', 'Opportunity | 商机名称'),
    defineColumn('customerName', 'Customer | 客户名称'),
    defineColumn('stage', 'Stage | 阶段', opportunityStageCell),
    defineColumn('amountFen', 'Amount | 金额', moneyCell),
    ownerColumn,
    defineColumn('expectedClose', 'Expected close | 预计成交日期', dateCell),
    defineColumn('closedOn', 'Closed on | 结单日期', dateCell),
    defineColumn('lostReason', 'Reason lost | 输单原因'),
  ],
};

export const touchpointLayout = {
  titles: defineLabels('Touchpoints', '跟进记录'),
  columns: [
    defineColumn('at', 'Time | 时间', dateTimeCell),
    defineColumn('customerName', 'Customer | 客户名称'),
    defineColumn('type', 'Type | 跟进方式', touchpointTypeCell),
    defineColumn('userName', 'Recorded by | 跟进人'),
    defineColumn('notes', 'Notes | 跟进内容'),
    nextFollowUpColumn,
  ],
};

export const followUpLayout = {
  titles: defineLabels('Follow-ups', '待跟进客户'),
  columns: [
    defineColumn('name', 'Customer | 客户名称'),
    defineColumn('phone', 'Phone | 联系电话'),
    ownerColumn,
    nextFollowUpColumn,
    defineColumn('lastTouchpointAt', 'Last contact | 最近跟进', dateTimeCell),
    defineColumn('lastTouchpointType', 'Type | 跟进方式', touchpointTypeCell),
    defineColumn('notes', 'Notes | 跟进内容'),
  ],
};
