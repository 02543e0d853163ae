export const compliance = {
  deviceClass: '管理类别',
  registrations: '产品注册证',
  validCount: '{{validCount}}/{{totalCount}} 有效',
  notBlocking: '不影响本单',
  details: '查看详情',
  noScanToCompare: '未附扫描件，请对照原件核对。',
  pack: {
    title: '随货资质',
    summary: '企业证照和产品注册证合为一份 PDF',
    description:
      '将本企业证照及 {{orderNo}} 所含产品注册证的现行扫描件合为一份 PDF。',
    omitted_other: '{{count}}份证照没有现行扫描件，将在 PDF 首页列明。',
    share: '分享 PDF',
    statuses: {included_other: '{{count}}页', no_scan: '无扫描件'},
  },
  goods: {I: '第一类器械', II: '第二类器械', III: '第三类器械', drug: '药品'},
  statuses: {
    valid: '至{{date}}',
    unverified: '待审核',
    expired: '已过期',
    not_yet_valid: '未生效',
    missing: '缺失',
    class_not_covered: '类别不符',
    scope_not_covered: '超经营范围',
  },
  problems: {
    expired: '{{owner}}的{{type}}（{{number}}）已于{{validTo}}到期。',
    not_yet_valid: '{{owner}}的{{type}}（{{number}}）自{{validFrom}}起才生效。',
    unverified: '{{owner}}的{{type}}（{{number}}）尚未审核。',
    missing: '{{owner}}缺少{{type}}。',
    class_not_covered: '{{owner}}的{{type}}（{{number}}）不涵盖{{classes}}。',
    scope_not_covered:
      '本单有{{classes}}超出{{owner}}的{{type}}（{{number}}）的经营范围。',
    unclassified: '{{owner}}未填写管理类别，无法核对许可资质。',
  },
  fixes: {
    verify: '查看并审核',
    open: '查看证照',
    classify: '填写管理类别',
    renew: {
      licence: '录入新营业执照',
      permit: '录入新许可证',
      registration: '录入延续注册证',
    },
  },
  ask: {
    verify: '请联系管理员审核。',
    company: '请联系管理员更新。',
    customer: '请联系该客户的业务员或管理员更新。',
    partner: '请联系采购或管理员更新。',
    product: '请联系采购或管理员更新。',
  },
  errors: {
    certificate_pack_too_large:
      '这些证照共有{{scanCount}}页扫描件，超过{{maxScanCount}}页的上限。',
    certificate_invalid: '此订单所需的证照缺失或已失效。',
  },
};
