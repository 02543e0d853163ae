import {
  codeCell,
  dateCell,
  defineChoiceCell,
  defineLabels,
  integerCell,
  moneyCell,
  optionalCodeCell,
} from '../cellTypes.js';
import {defineColumn, defineRequiredColumn} from '../columns.js';
import {certificateTypeCell} from './enumCells.js';
import {coveredClassesCell, expiryCell, scopeCodesCell} from './tradeCells.js';

export const customerTypeCell = defineChoiceCell({
  hospital: 'Hospital | 医院 | 医疗机构 | 卫生院',
  distributor: 'Distributor | 经销商 | 经营企业 | 代理商',
  pharmacy: 'Pharmacy | 药店 | 药房',
  clinic: 'Clinic | 诊所 | 门诊部',
  other: 'Other | 其他',
});

export const customerStageCell = defineChoiceCell({
  prospect: 'Prospect | 潜在',
  active: 'Active | 合作中',
  dormant: 'Dormant | 沉睡',
  lost: 'Lost | 已流失',
});

export const partnerKindCell = defineChoiceCell({
  supplier: 'Supplier | 供应商 | 生产企业 | 厂家',
  distributor: 'Distributor | 经销商',
  both: 'Supplier and distributor | 供应商兼经销商',
});

// Software that holds a phone number as a number exports it as 13800000001.0.
const phoneCell = {
  ...codeCell,
  parse: cell => codeCell.parse(cell.replace(/^(\d+)\.0+$/, '$1')),
};

const profileColumns = [
  defineColumn('region', 'Region | 地区 | 区域 | 所在地区'),
  defineColumn('address', 'Address | 地址 | 详细地址 | 联系地址 | 收货地址'),
  defineColumn(
    'socialCreditCode',
    'Social credit code | 统一社会信用代码 | 社会信用代码 | 纳税人识别号 | 税号 | Credit code | Tax ID',
    optionalCodeCell,
  ),
  defineColumn(
    'paymentTermDays',
    'Payment terms (days) | 账期（天） | 账期天数',
    integerCell,
  ),
];

const certificateColumns = [
  defineColumn(
    'licenceNumber',
    'Business licence number | 营业执照号 | 营业执照编号 | 营业执照 | Licence number | License number | Licence no.',
    optionalCodeCell,
  ),
  defineColumn(
    'licenceValidFrom',
    'Licence valid from | 营业执照生效日期 | 成立日期',
    dateCell,
  ),
  defineColumn(
    'licenceValidTo',
    'Licence valid to | 营业执照有效期至 | 营业执照有效期 | 营业期限 | License valid to | Licence expiry',
    expiryCell,
  ),
  defineColumn('licenceIssuer', 'Licence issuer | 营业执照登记机关 | 登记机关'),
  defineColumn(
    'permitType',
    'Permit type | 许可证类型 | 证照类型',
    certificateTypeCell,
  ),
  defineColumn(
    'permitNumber',
    'Permit number | 许可证号 | 许可证编号 | 经营许可证号 | 医疗器械经营许可证号 | 医疗机构执业许可证号 | 执业许可证号 | 生产许可证号 | 药品经营许可证号 | Permit no.',
    optionalCodeCell,
  ),
  defineColumn(
    'permitValidFrom',
    'Permit valid from | 许可证生效日期 | 发证日期',
    dateCell,
  ),
  defineColumn(
    'permitValidTo',
    'Permit valid to | 许可证有效期至 | 许可证有效期 | 经营许可证有效期 | 经营许可证有效期至 | Permit expiry',
    expiryCell,
  ),
  defineColumn(
    'permitCoveredClasses',
    'Permit classes | 许可类别 | 覆盖类别 | Covered classes',
    coveredClassesCell,
  ),
  defineColumn(
    'permitScopeCodes',
    'Permit scope codes | 许可范围编码',
    scopeCodesCell,
  ),
  defineColumn('permitIssuer', 'Permit issuer | 许可证发证机关 | 发证机关'),
  defineColumn(
    'filingNumber',
    'Class II filing number | 二类备案号 | 二类备案凭证号 | 经营备案号 | 备案号',
    optionalCodeCell,
  ),
  defineColumn('filingValidFrom', 'Filing date | 备案日期', dateCell),
  defineColumn('filingValidTo', 'Filing valid to | 备案有效期至', expiryCell),
  defineColumn(
    'filingScopeCodes',
    'Filing scope codes | 备案范围编码',
    scopeCodesCell,
  ),
  defineColumn('filingIssuer', 'Filing issuer | 备案部门'),
];

export const customerLayout = {
  titles: defineLabels('Customers', '客户'),
  columns: [
    defineRequiredColumn(
      'name',
      'Customer name | 客户名称 | 单位名称 | 客户 | 名称 | Customer',
    ),
    defineColumn('type', 'Customer type | 客户类型 | 类型', customerTypeCell),
    defineColumn('stage', 'Stage | 客户阶段 | 阶段', customerStageCell),
    defineColumn('owner', 'Owner | 业务员 | 负责业务员 | 销售员 | Sales rep'),
    defineColumn('phone', 'Phone | 联系电话 | 电话 | Telephone', phoneCell),
    ...profileColumns,
    defineColumn('creditLimitFen', 'Credit limit | 信用额度', moneyCell),
    defineColumn('contactName', 'Contact | 联系人 | 联系人姓名'),
    defineColumn('contactTitle', 'Contact title | 联系人职务 | 职务 | 职位'),
    defineColumn(
      'contactPhone',
      'Contact phone | 手机号码 | 联系人电话 | 手机号 | 手机 | Mobile',
      phoneCell,
    ),
    defineColumn('contactNote', 'Contact note | 联系人备注'),
    ...certificateColumns,
  ],
};

export const partnerLayout = {
  titles: defineLabels('Partners', '供应商与经销商'),
  columns: [
    defineRequiredColumn(
      'name',
      'Partner name | 供应商名称 | 经销商名称 | 单位名称 | 供应商 | 名称 | Supplier name | Supplier',
    ),
    defineColumn('kind', 'Kind | 类型 | 合作类型 | Type', partnerKindCell),
    defineColumn('category', 'Category | 经营品类 | 品类 | 类别 | 分类'),
    defineColumn('contactName', 'Contact | 联系人 | 联系人姓名'),
    defineColumn(
      'phone',
      'Phone | 联系电话 | 手机号码 | 电话 | 手机 | Telephone | Mobile',
      phoneCell,
    ),
    ...profileColumns,
    ...certificateColumns,
  ],
};
