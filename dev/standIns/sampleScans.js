import {addDays, formatDateValue, getLocalDate} from '../../src/utils/dates';

function formatRelativeDate(dayCount) {
  const date = addDays(getLocalDate(new Date()), dayCount);
  return formatDateValue(date, 'date', 'zh-CN');
}

/** Fictional certificates, by the `sampleScan` of the device state. */
export function buildSampleScans() {
  const registration = {
    label: 'Registration certificate',
    title: '中华人民共和国医疗器械注册证',
    lines: [
      '注册证编号：国械注准20253130586',
      '注册人名称：苏州安捷骨科器械有限公司',
      '注册人住所：苏州市科技园路218号',
      '产品名称：金属锁定接骨板',
      '适用范围：适用于四肢骨折内固定',
      '审批部门：国家药品监督管理局',
      `批准日期：${formatRelativeDate(-365)}`,
      `有效期至：${formatRelativeDate(1460)}`,
    ],
  };
  return {
    registration,
    businessLicence: {
      label: 'Business licence',
      title: '营业执照',
      lines: [
        '统一社会信用代码：91330108MA2B0K7X44',
        '名称：宁波永安医疗器械贸易有限公司',
        '类型：有限责任公司',
        '经营范围：第二类、第三类医疗器械销售',
        `成立日期：${formatRelativeDate(-2200)}`,
        `营业期限：${formatRelativeDate(-2200)}至长期`,
        '登记机关：宁波市市场监督管理局',
      ],
    },
    tradingPermit: {
      label: 'Trading permit',
      title: '医疗器械经营许可证',
      lines: [
        '许可证编号：浙甬药监械经营许20260218号',
        '企业名称：宁波永安医疗器械贸易有限公司',
        '经营场所：宁波市环城东路66号',
        '经营方式：批发',
        '经营范围：13无源植入器械，14注输、护理和防护器械',
        '发证部门：宁波市市场监督管理局',
        `发证日期：${formatRelativeDate(-5)}`,
        `有效期限：至${formatRelativeDate(1820)}`,
      ],
    },
    unreadable: {...registration, label: 'Unreadable photo', isBlurred: true},
  };
}
