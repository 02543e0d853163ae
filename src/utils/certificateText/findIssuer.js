const LABEL =
  '(?:审批|批准|发证|签发|核发|备案|登记管理|登记)(?:部门|机关|机构|单位)(?:名称)?';
const REGION = '(?:国家|[一-鿿]{2,18}[省市区县州旗盟])';
const DUTY =
  '(?:(?:食品药品|药品|市场|市场和质量)监督管理|工商行政管理|行政审批(?:服务)?|卫生(?:健康|和计划生育|计生)?|中医药管理|事业单位登记管理)';
const AUTHORITY = `(${REGION}${DUTY}(?:总局|局|委员会|厅)(?:[一-鿿]{1,8}分局)?)`;
// The authority in "…监制" designed the form and did not issue the certificate.
const NOT_FORM_PUBLISHER = '(?!\\s?[监印]?制)';

const ISSUER_PATTERNS = [
  new RegExp(
    `${LABEL}(?:\\([盖公]章\\))?[:;]?\\s?${AUTHORITY}${NOT_FORM_PUBLISHER}`,
  ),
  new RegExp(
    `^(?!.{0,4}(?:部门|机关|机构|单位))${AUTHORITY}(?:\\([盖公]章\\))?$${NOT_FORM_PUBLISHER}`,
    'm',
  ),
  /^(?:issued by|issuer|issuing (?:authority|body)|certification body|notified body)(?: ?:\s?| )([a-z][^\n:]{1,100})$/im,
];

export function findIssuer(text) {
  const matches = ISSUER_PATTERNS.map(pattern => text.match(pattern));
  return matches.find(Boolean)?.[1] ?? null;
}
