import {
  codeCell,
  dateCell,
  defineLabels,
  integerCell,
  moneyCell,
  optionalCodeCell,
} from '../cellTypes.js';
import {defineColumn, defineRequiredColumn} from '../columns.js';
import {skuColumn} from './productLayout.js';
import {expiryCell} from './tradeCells.js';

export const openingStockLayout = {
  titles: defineLabels('Opening stock', '期初库存'),
  columns: [
    skuColumn,
    defineColumn(
      'batchNo',
      'Batch number | 生产批号 | 批号 | 批次号 | 批号/序列号 | Batch | Lot | Lot number',
      codeCell,
    ),
    defineColumn('serialNo', 'Serial number | 序列号', optionalCodeCell),
    defineColumn('producedOn', 'Production date | 生产日期', dateCell),
    defineColumn(
      'expiresOn',
      'Expiry date | 有效期至 | 失效日期 | 到期日期 | 效期 | 有效期 | Expiry',
      expiryCell,
    ),
    defineRequiredColumn(
      'qty',
      'Quantity | 数量 | 库存数量 | 期初数量 | 结存数量',
      integerCell,
    ),
    defineColumn(
      'unitCostFen',
      'Unit cost | 成本单价 | 单位成本 | 成本价 | 进价 | Cost',
      moneyCell,
    ),
  ],
};

export const openingBalanceLayout = {
  titles: defineLabels('Opening balances', '期初余额'),
  columns: [
    defineRequiredColumn(
      'name',
      'Customer or supplier | 往来单位 | 单位名称 | 客户名称 | 供应商名称 | 客户 | 供应商 | 名称 | Customer name | Supplier name | Customer | Supplier',
    ),
    defineColumn(
      'receivableFen',
      'Opening receivable | 期初应收 | 应收余额 | 应收金额 | 应收 | Receivable',
      moneyCell,
    ),
    defineColumn(
      'payableFen',
      'Opening payable | 期初应付 | 应付余额 | 应付金额 | 应付 | Payable',
      moneyCell,
    ),
    defineColumn('dueOn', 'Due date | 到期日期 | 到期日', dateCell),
    defineColumn(
      'invoiceNo',
      'Invoice number | 发票号 | 发票号码 | 单据编号',
      optionalCodeCell,
    ),
    defineColumn('notes', 'Notes | 备注 | 摘要'),
  ],
};
