import {allowLineBreaks} from './wording';

const LABEL =
  '(?:审批|批准|发证|签发|核发|备案|登记管理|登记)(?:部门|机关|机构|单位)(?:名称)?';
const REGION = '(?:国家|[一-鿿]{2,18}[省市区县州旗盟])';
const DUTY =
  '(?:(?:食品药品|药品|市场|市场和质量)监督管理|工商行政管理|行政审批(?:服务)?|卫生(?:健康|和计划生育|计生)?|中医药管理|事业单位登记管理|民政)';
const AUTHORITY = `(${REGION}\\n?${allowLineBreaks(DUTY)}(?:总局|局|委员会|厅)(?:[一-鿿]{1,8}分局)?)`;
// The authority in "…监制" designed the form and did not issue the certificate.
const NOT_FORM_PUBLISHER = '(?!\\s?[监印]?制)';
const CERTIFICATION_BODY =
  'T[ÜU]V|BSI|SGS|DNV|DEKRA|DQS|GMED|IMQ|Intertek|Kiwa|LRQA|Bureau Veritas';
const LEGAL_FORM =
  'GmbH|Ltd\\.?|Limited|Inc\\.?|B\\.V\\.|S\\.p\\.A\\.|SAS|NV|A[BGS]';

const ISSUER_PATTERNS = [
  new RegExp(
    `${LABEL}(?:\\([盖公]章\\))?[:;]?\\s?${AUTHORITY}${NOT_FORM_PUBLISHER}`,
  ),
  new RegExp(
    `^(?!.{0,4}(?:部门|机关|机构|单位))${AUTHORITY}(?:\\([盖公]章\\))?$${NOT_FORM_PUBLISHER}`,
    'm',
  ),
  /^(?:issued by|issuer|issuing (?:authority|body)|certification body|notified body|for and on behalf of)(?: ?:\s?| )([a-z][^\n:]{1,100}):?$/im,
  new RegExp(
    `\\b((?:${CERTIFICATION_BODY})(?: [A-Z][A-Za-zÜ]*,?){0,5}? (?:${LEGAL_FORM}))(?![A-Za-z])`,
  ),
  /(?:^|:)([一-鿿]{2,12}认证(?:(?:中心|集团)?有限(?:责任)?公司|中心))$/m,
  /^授权(?:单位|方|人)(?:\([盖公]章\))?[:;]\n?([一-鿿()]{2,30}公司)/m,
];

export function findIssuer(text) {
  const matches = ISSUER_PATTERNS.map(pattern => text.match(pattern));
  return matches.find(Boolean)?.[1].replace(/\n/g, '') ?? null;
}
