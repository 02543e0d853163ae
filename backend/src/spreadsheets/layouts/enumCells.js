import {defineChoiceCell} from '../cellTypes.js';

export const orderKindCell = defineChoiceCell({
  sales: 'Sales order | 销售订单',
  purchase: 'Purchase order | 采购订单',
});

export const orderStatusCell = defineChoiceCell({
  draft: 'Draft | 草稿',
  submitted: 'Submitted | 待审批',
  approved: 'Approved | 已审批',
  fulfilled: 'Fulfilled | 已完成',
  closed: 'Closed short | 已中止',
  cancelled: 'Cancelled | 已取消',
});

export const paymentKindCell = defineChoiceCell({
  payment: 'Payment | 收付款',
  refund: 'Refund | 退款',
  reversal: 'Reversal | 冲销',
});

export const paymentMethodCell = defineChoiceCell({
  bank: 'Bank | 银行转账',
  cash: 'Cash | 现金',
  cheque: 'Cheque | 支票',
  other: 'Other | 其他',
});

export const statementEntryKindCell = defineChoiceCell({
  order: 'Order | 订单',
  opening_balance: 'Prior debt | 期初欠款',
  return: 'Return | 退货',
  correction: 'Receipt correction | 入库更正',
  close: 'Closed short | 中止冲减',
  cancel: 'Cancellation | 取消冲减',
  payment: 'Payment | 货款结算',
  refund: 'Refund | 退款',
  reversal: 'Reversal | 冲销',
  period_start: 'Opening balance | 期初余额',
  period_end: 'Closing balance | 期末余额',
});

export const moveReasonCell = defineChoiceCell({
  receive: 'Received | 采购入库',
  ship: 'Shipped | 销售出库',
  adjust: 'Count adjustment | 盘点调整',
  customer_return: 'Customer return | 销售退货',
  supplier_return: 'Returned to supplier | 采购退货',
  dispose: 'Disposed of | 报损销毁',
  opening_stock: 'Opening stock | 期初库存',
  correction: 'Receipt corrected | 入库更正',
});

export const batchStatusCell = defineChoiceCell({
  none: 'Not held | 未锁定',
  held: 'On hold | 已锁定',
  recalled: 'Recalled | 召回中',
  expired: 'Expired | 已过期',
});

export const qualityStatusCell = defineChoiceCell({
  uninspected: 'Not inspected | 待验',
  conforming: 'Passed | 合格',
  nonconforming: 'Failed | 不合格',
});

export const dispositionCell = defineChoiceCell({
  sent_back: 'Sent back | 当场退回',
  awaiting_collection: 'Set aside for collection | 隔离存放，待供应商取回',
});

export const transportModeCell = defineChoiceCell({
  refrigerated_vehicle: 'Refrigerated truck | 冷藏车',
  refrigerated_box: 'Cooler | 冷藏箱',
  insulated_box: 'Insulated box | 保温箱',
});

export const ownerTypeCell = defineChoiceCell({
  customer: 'Customer | 客户',
  partner: 'Partner | 合作伙伴',
  product: 'Product | 产品',
  company: 'Our company | 本企业',
});

export const certificateTypeCell = defineChoiceCell({
  institution_permit:
    'Medical institution permit | 医疗机构执业许可证 | 执业许可证 | 诊所备案 | 诊所备案凭证',
  device_trading_permit:
    'Device trading permit | 医疗器械经营许可证 | 经营许可证',
  device_trading_filing:
    'Class II trading filing | 第二类医疗器械经营备案凭证 | 二类备案 | 经营备案凭证',
  drug_trading_permit: 'Drug trading permit | 药品经营许可证',
  production_permit:
    'Production permit | 生产许可证 | 医疗器械生产许可证 | 药品生产许可证 | 生产备案',
  permit_exemption: 'Permit exemption statement | 免许可声明',
  business_licence: 'Business licence | 营业执照 | 事业单位法人证书',
  registration: 'Registration certificate | 产品注册证',
  gmp: 'GMP certificate | GMP 证书',
  authorization: 'Letter of authorization | 授权书',
  other: 'Other certificate | 其他证照 | 其他',
});

export const opportunityStageCell = defineChoiceCell({
  lead: 'Lead | 线索',
  qualified: 'Qualified | 已确认',
  quoted: 'Quoted | 已报价',
  negotiating: 'Negotiating | 谈判中',
  won: 'Won | 赢单',
  lost: 'Lost | 输单',
});

export const touchpointTypeCell = defineChoiceCell({
  visit: 'Visit | 拜访',
  call: 'Call | 电话',
  message: 'Message | 消息',
  meeting: 'Meeting | 会议',
  email: 'E-mail | 邮件',
});

export const ticketCategoryCell = defineChoiceCell({
  general: 'Service | 售后服务',
  quality_complaint: 'Quality complaint | 质量投诉',
  adverse_event: 'Adverse event | 不良事件',
});

export const ticketStatusCell = defineChoiceCell({
  open: 'Open | 待处理',
  in_progress: 'In progress | 处理中',
  closed: 'Closed | 已关闭',
});

export const roleCell = defineChoiceCell({
  manager: 'Manager | 管理员',
  sales: 'Sales | 销售',
  warehouse: 'Purchasing and warehouse | 采购仓管',
  finance: 'Finance | 财务',
  service: 'Service | 售后',
});
