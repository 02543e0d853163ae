import {defineLabels, integerCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {
  batchNumberColumns,
  dateTimeCell,
  productColumns,
  unitColumn,
} from './exportColumns.js';

export const stockCountLayout = {
  titles: defineLabels('Stock counts', '盘点记录'),
  columns: [
    defineColumn('documentNo', 'Document number | 单据编号'),
    defineColumn('countedAt', 'Time | 盘点时间', dateTimeCell),
    defineColumn('userName', 'Counted by | 盘点人'),
    ...productColumns,
    unitColumn,
    ...batchNumberColumns,
    defineColumn('expectedQty', 'Expected | 账面数量', integerCell),
    defineColumn('countedQty', 'Counted | 实盘数量', integerCell),
    defineColumn('reason', 'Reason | 差异原因'),
  ],
};
