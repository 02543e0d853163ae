import {
  booleanCell,
  codeCell,
  dateCell,
  defineLabels,
  integerCell,
  moneyCell,
  optionalCodeCell,
} from '../cellTypes.js';
import {defineColumn, defineRequiredColumn} from '../columns.js';
import {specialtyCell} from './specialtyCell.js';
import {deviceClassCell, expiryCell, udiDiCell} from './tradeCells.js';

export const skuColumn = defineRequiredColumn(
  'sku',
  'SKU | 商品编号 | 商品编码 | 产品编码 | 产品编号 | 物料编码 | 存货编码 | 货号 | Product code | Item code | 编号 | 编码 | Code',
  codeCell,
);

export const productLayout = {
  titles: defineLabels('Products', '产品'),
  columns: [
    skuColumn,
    defineRequiredColumn(
      'name',
      'Product name | 产品名称 | 商品名称 | 品名 | 通用名 | 通用名称 | 名称',
    ),
    defineColumn(
      'spec',
      'Specification | 规格型号 | 型号规格 | 规格 | 型号 | Model',
    ),
    defineColumn('unit', 'Unit | 单位 | 基本单位 | 计量单位 | 包装单位'),
    defineColumn(
      'manufacturer',
      'Manufacturer | 生产企业 | 生产厂家 | 生产厂商 | 厂家 | 制造商',
    ),
    defineColumn(
      'deviceClass',
      'Class | 管理类别 | 器械类别 | 分类',
      deviceClassCell,
    ),
    defineColumn(
      'priceFen',
      'Price | 销售价 | 销售单价 | 售价 | 单价 | 价格 | Sales price | Unit price',
      moneyCell,
    ),
    defineColumn(
      'registrationNumber',
      'Registration number | 注册证号 | 产品注册证号 | 注册证编号 | 注册证号/备案号 | 批准文号 | 备案号 | Registration no.',
      optionalCodeCell,
    ),
    defineColumn(
      'registrationValidFrom',
      'Registration valid from | 注册证生效日期 | 生效日期 | 批准日期 | Valid from',
      dateCell,
    ),
    defineColumn(
      'registrationValidTo',
      'Registration valid to | 注册证有效期至 | 注册证有效期 | 注册证到期日期 | 注册证效期 | 有效期至 | Registration expiry | Valid to',
      expiryCell,
    ),
    defineColumn(
      'registrationIssuer',
      'Registration issuer | 注册证审批部门 | 审批部门 | 发证机关 | Issuer',
    ),
    defineColumn('registrant', 'Registrant | 注册人 | 注册人/备案人 | 备案人'),
    defineColumn(
      'specialty',
      'Specialty | 专科分类 | 专科 | 科室',
      specialtyCell,
    ),
    defineColumn(
      'catalogCode',
      'Catalogue code | 分类编码 | 分类目录编码',
      codeCell,
    ),
    defineColumn(
      'udiDi',
      'UDI-DI | UDI-DI | UDI | DI | 产品标识 | 条形码 | 条码 | Barcode',
      udiDiCell,
    ),
    defineColumn(
      'minStock',
      'Minimum stock | 最低库存 | 库存下限 | 安全库存',
      integerCell,
    ),
    defineColumn(
      'storageConditions',
      'Storage conditions | 储存条件 | 贮存条件 | 储运条件',
    ),
    defineColumn('isColdChain', 'Cold chain | 是否冷链 | 冷链', booleanCell),
    defineColumn('isSerialized', 'Serial numbers | 序列号管理', booleanCell),
    defineColumn('hasExpiry', 'Has expiry date | 效期管理', booleanCell),
  ],
};
