import {
  defineChoiceCell,
  defineLabels,
  integerCell,
  moneyCell,
} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {opportunityStageCell} from './enumCells.js';
import {specialtyCell} from './specialtyCell.js';

const expiryBucketCell = defineChoiceCell({
  expired: 'Expired | 已过期',
  days0To30: 'Within 30 days | 30 天内',
  days31To90: '31–90 days | 31–90 天',
  days91To180: '91–180 days | 91–180 天',
  daysOver180: 'Over 180 days | 180 天以上',
  noExpiry: 'No expiry date | 无有效期',
});

const salesColumn = defineColumn(
  'amountFen',
  'Net sales | 销售净额',
  moneyCell,
);
const costColumn = defineColumn(
  'amountFen',
  'Value at cost | 库存金额',
  moneyCell,
);
const amountColumn = defineColumn('amountFen', 'Amount | 金额', moneyCell);
const productColumns = [
  defineColumn('sku', 'SKU | 产品编码'),
  defineColumn('name', 'Product | 产品名称'),
  defineColumn('spec', 'Specification | 规格型号'),
  defineColumn('unit', 'Unit | 单位'),
  defineColumn('qty', 'Quantity | 数量', integerCell),
];

export const REPORT_LAYOUTS = {
  salesByMonth: {
    titles: defineLabels('By month', '按月份'),
    columns: [
      defineColumn('month', 'Month | 月份'),
      defineColumn('orderCount', 'Orders | 订单数', integerCell),
      defineColumn('chargedFen', 'Approved orders | 已审批订单', moneyCell),
      defineColumn(
        'creditFen',
        'Returned or cancelled | 退货及取消',
        moneyCell,
      ),
      {...salesColumn, field: 'totalFen'},
    ],
  },
  salesByRep: {
    titles: defineLabels('By rep', '按业务员'),
    columns: [defineColumn('name', 'Rep | 业务员'), salesColumn],
  },
  salesByCustomer: {
    titles: defineLabels('By customer', '按客户'),
    columns: [defineColumn('name', 'Customer | 客户名称'), salesColumn],
  },
  salesByProduct: {
    titles: defineLabels('By product', '按产品'),
    columns: [...productColumns, salesColumn],
  },
  salesBySpecialty: {
    titles: defineLabels('By specialty', '按专科'),
    columns: [
      defineColumn('id', 'Specialty | 专科', specialtyCell),
      salesColumn,
    ],
  },
  stages: {
    titles: defineLabels('By stage', '按阶段'),
    columns: [
      defineColumn('stage', 'Stage | 阶段', opportunityStageCell),
      defineColumn('count', 'Opportunities | 商机数', integerCell),
      amountColumn,
      defineColumn('winPercent', 'Win rate (%) | 赢单率（%）', integerCell),
    ],
  },
  lostReasons: {
    titles: defineLabels('Lost reasons', '输单原因'),
    columns: [
      defineColumn('id', 'Reason | 输单原因'),
      defineColumn('qty', 'Opportunities | 商机数', integerCell),
      amountColumn,
    ],
  },
  stockByExpiry: {
    titles: defineLabels('By time to expiry', '按剩余效期'),
    columns: [
      defineColumn('bucket', 'Time to expiry | 剩余效期', expiryBucketCell),
      defineColumn('count', 'Batches | 批次数', integerCell),
      costColumn,
    ],
  },
  stockByProduct: {
    titles: defineLabels('By product', '按产品'),
    columns: [...productColumns, costColumn],
  },
  ageing: {
    titles: defineLabels('Ageing', '账龄分析'),
    columns: [
      defineColumn('name', 'Customer or supplier | 往来单位'),
      defineColumn('notDue', 'Not due | 未到期', moneyCell),
      defineColumn('days1To30', '1–30 days | 逾期 1–30 天', moneyCell),
      defineColumn('days31To60', '31–60 days | 逾期 31–60 天', moneyCell),
      defineColumn('days61To90', '61–90 days | 逾期 61–90 天', moneyCell),
      defineColumn('daysOver90', 'Over 90 days | 逾期 90 天以上', moneyCell),
      defineColumn('totalFen', 'Balance | 余额', moneyCell),
    ],
  },
};
