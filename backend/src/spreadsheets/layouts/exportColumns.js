import {defineListCell, textCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';

/** Takes the result of `getLocalDateTime`. A cell has no time zone, and is written as UTC. */
export const dateTimeCell = {
  format: dateTime => new Date(`${dateTime.replace(' ', 'T')}Z`),
  numberFormat: 'yyyy-mm-dd hh:mm',
};

export const textListCell = defineListCell(textCell);

export const orderNoColumn = defineColumn('orderNo', 'Order number | 订单号');

export const counterpartyColumn = defineColumn(
  'counterpartyName',
  'Customer or supplier | 往来单位',
);

export const unitColumn = defineColumn('unit', 'Unit | 单位');

export const productColumns = [
  defineColumn('sku', 'SKU | 商品编号'),
  defineColumn('name', 'Product | 产品名称'),
  defineColumn('spec', 'Specification | 规格型号'),
];

export const batchNumberColumns = [
  defineColumn('batchNo', 'Batch number | 生产批号'),
  defineColumn('serialNo', 'Serial number | 序列号'),
];
