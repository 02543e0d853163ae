import {dateCell, defineLabels, integerCell, moneyCell} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {
  dispositionCell,
  moveReasonCell,
  qualityStatusCell,
  transportModeCell,
} from './enumCells.js';
import {
  batchNumberColumns,
  counterpartyColumn,
  dateTimeCell,
  orderNoColumn,
  productColumns,
  textListCell,
  unitColumn,
} from './exportColumns.js';

// The articles are those of the device GSP (医疗器械经营质量管理规范, 2023).

const celsiusCell = {format: celsius => celsius, numberFormat: '0.0'};

const numberColumns = [
  defineColumn('documentNo', 'Document number | 单据号'),
  orderNoColumn,
];
const reasonColumn = defineColumn('reason', 'Type | 类型', moveReasonCell);
const supplierColumn = defineColumn('counterpartyName', 'Supplier | 供货者');
const buyerColumn = defineColumn('counterpartyName', 'Buyer | 购货者');
const qtyColumn = defineColumn('qty', 'Quantity | 数量', integerCell);
const noteColumn = defineColumn('note', 'Notes | 备注');

const registeredProductColumns = [
  ...productColumns,
  defineColumn('registrationNo', 'Registration number | 注册证号或备案号'),
  defineColumn('registrant', 'Registrant | 注册人或备案人'),
];

const tracedProductColumns = [
  ...registeredProductColumns,
  defineColumn('manufacturer', 'Manufacturer | 生产企业'),
  defineColumn('udiDi', 'UDI-DI | 唯一标识（UDI-DI）'),
  ...batchNumberColumns,
  defineColumn('producedOn', 'Production date | 生产日期', dateCell),
  defineColumn('expiresOn', 'Expiry date | 有效期至', dateCell),
  unitColumn,
];

const priceColumns = [
  defineColumn('unitPriceFen', 'Unit price | 单价', moneyCell),
  defineColumn('amountFen', 'Amount | 金额', moneyCell),
];

const contactColumns = [
  defineColumn('address', 'Address | 地址'),
  defineColumn('contactName', 'Contact | 联系人'),
  defineColumn('phone', 'Phone | 联系方式'),
];

const coldChainColumns = [
  defineColumn(
    'mode',
    'Cold-chain transport | 冷链运输方式',
    transportModeCell,
  ),
  defineColumn('departedAt', 'Departure time | 启运时间', dateTimeCell),
  defineColumn('minCelsius', 'Lowest °C | 在途最低温度 ℃', celsiusCell),
  defineColumn('maxCelsius', 'Highest °C | 在途最高温度 ℃', celsiusCell),
  defineColumn('arrivalCelsius', 'Arrival °C | 到货温度 ℃', celsiusCell),
];

/** Article 58. */
export const purchaseRecordLayout = {
  titles: defineLabels('Purchase records', '采购记录'),
  columns: [
    defineColumn('postedOn', 'Date | 购货日期', dateCell),
    ...numberColumns,
    reasonColumn,
    supplierColumn,
    ...registeredProductColumns,
    unitColumn,
    qtyColumn,
    ...priceColumns,
    noteColumn,
  ],
};

/** Articles 63, 65 and 67. */
export const inspectionRecordLayout = {
  titles: defineLabels('Incoming inspection records', '进货查验记录'),
  columns: [
    defineColumn('postedOn', 'Date | 验收日期', dateCell),
    ...numberColumns,
    reasonColumn,
    supplierColumn,
    ...contactColumns,
    defineColumn(
      'productionPermitNo',
      'Production permit | 生产许可证号或备案号',
    ),
    ...tracedProductColumns,
    defineColumn('qty', 'Quantity | 到货数量', integerCell),
    defineColumn('acceptedQty', 'Accepted | 验收合格数量', integerCell),
    defineColumn('qualityStatus', 'Conclusion | 验收结论', qualityStatusCell),
    defineColumn('defect', 'Defect | 不合格事项'),
    defineColumn('disposition', 'Disposal | 处置措施', dispositionCell),
    defineColumn('userName', 'Inspector | 验收人'),
    ...coldChainColumns,
    noteColumn,
  ],
};

/** Article 84. */
export const salesRecordLayout = {
  titles: defineLabels('Sales records', '销售记录'),
  columns: [
    defineColumn('postedOn', 'Date | 销售日期', dateCell),
    ...numberColumns,
    buyerColumn,
    ...contactColumns,
    defineColumn('licenceNo', 'Business licence | 营业执照号'),
    defineColumn('permitNumbers', 'Permits | 许可证号或备案号', textListCell),
    ...tracedProductColumns,
    qtyColumn,
    ...priceColumns,
  ],
};

/** Article 88. */
export const outboundRecordLayout = {
  titles: defineLabels('Outbound review records', '出库复核记录'),
  columns: [
    defineColumn('postedOn', 'Date | 出库日期', dateCell),
    ...numberColumns,
    buyerColumn,
    ...tracedProductColumns,
    qtyColumn,
    defineColumn('userName', 'Reviewer | 复核人'),
    defineColumn('storageConditions', 'Storage conditions | 贮存条件'),
    defineColumn('transportConditions', 'Transport conditions | 运输条件'),
    defineColumn('carrier', 'Carrier | 承运方'),
    defineColumn('deliveryAddress', 'Delivery address | 收货地址'),
  ],
};

/** Article 107. */
export const returnRecordLayout = {
  titles: defineLabels('Return records', '退货记录'),
  columns: [
    defineColumn('postedOn', 'Date | 退货日期', dateCell),
    ...numberColumns,
    reasonColumn,
    counterpartyColumn,
    defineColumn(
      'sourceDocumentNos',
      'Original document | 原出入库单号',
      textListCell,
    ),
    ...tracedProductColumns,
    qtyColumn,
    defineColumn('note', 'Reason | 退货原因'),
    defineColumn(
      'qualityStatus',
      'Quality status | 质量状态',
      qualityStatusCell,
    ),
    defineColumn('userName', 'Inspector | 验收人'),
  ],
};
