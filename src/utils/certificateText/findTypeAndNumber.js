import {sortBy} from '../collections';
import {isValidCreditCode} from '../creditCode';
import {allowLineBreaks} from './wording';

const TITLE_BY_TYPE = {
  business_licence:
    '营业执照|事业单位法人证书|民办非企业单位登记证书|business licen[cs]e',
  registration:
    '医疗器械注册证|药品再?注册(?:证书?|批件|批准通知书)|第一类(?:医疗器械|体外诊断试剂)备案(?:凭证|信息表|编号告知书)|(?:device|product|drug) registration certificate|registration certificate (?:for|of) medical devices?',
  institution_permit:
    '医疗机构执业许可证|诊所备案凭?证|medical institution (?:practi[cs]e )?(?:permit|licen[cs]e)',
  device_trading_permit:
    '医疗器械经营(?:企业)?许可证|device (?:trading|distribution|operation) (?:permit|licen[cs]e)',
  device_trading_filing: '医疗器械经营备案凭证',
  drug_trading_permit:
    '药品经营许可证|drug (?:trading|distribution) (?:permit|licen[cs]e)',
  production_permit:
    '生产(?:企业)?许可证|生产备案凭证|(?:production|manufacturing) (?:permit|licen[cs]e)',
  gmp: 'GMP(?:认证)?证书|GMP certificate|certificate of (?:GMP|good manufacturing practice)[a-z ]{0,40}',
  authorization: '授权(?:委托|证)?书|letter of authori[sz]ation',
  other: '体系认证证书|\\b(?:EC|EU|CE) [a-z -]{0,40}certificate',
};
const ISO_STANDARD = /\bIS[O0](?:\/IEC)? ?\d{4,5}\b/;
const CERTIFICATION_WORD = /certif|认证/i;

const PROVINCE =
  '[国京津冀晋蒙内辽吉黑沪苏浙皖闽赣鲁豫鄂湘粤桂琼渝川蜀黔贵滇云藏陕秦甘陇青宁新兵]';
// After a misread character, 宁 may be the city of 苏宁; these name no city.
const UNAMBIGUOUS_PROVINCE = '[京冀沪浙皖闽鲁豫鄂粤渝滇陕]';
const REGION = `(?:${UNAMBIGUOUS_PROVINCE}|(?<=^|[^一-鿿]|号)${PROVINCE})(?:\\d\\d)?[一-鿿]{0,4}`;
// Text recognition confuses 0 with O, and 1 with I or l.
const DIGIT = '[\\dOoIl]';

const NUMBER_FORMATS = [
  ['registration', `${PROVINCE}械注[准进许]\\n?${DIGIT}{11}`],
  [
    'registration',
    `${REGION}(?:\\(食\\))?药[监管]械\\([准进许]\\)字${DIGIT}{4}第${DIGIT}{7}`,
  ],
  ['registration', `${REGION}械备\\n?${DIGIT}{8}`],
  ['registration', `国药准字\\n?[A-Z]{1,2}${DIGIT}{8}`],
  ['device_trading_permit', `${REGION}药监械经营许\\n?${DIGIT}{8}`],
  ['device_trading_filing', `${REGION}药监械经营备\\n?${DIGIT}{8}`],
  ['production_permit', `${REGION}药监械生产[许备]\\n?${DIGIT}{8}`],
  ['production_permit', `(?<=编号:?\\n?)${PROVINCE}20${DIGIT}{6}`],
  ['drug_trading_permit', `${PROVINCE}[A-D]{2}${DIGIT}{8,9}`],
].map(([type, format]) => ({
  type,
  pattern: new RegExp(`${format}(?![\\dA-Za-z])号?`, 'g'),
}));

const PREVIOUS_NUMBER_LABEL = /原[一-鿿]{0,12}[:;]?\n?$/;
const NON_LICENCE_LABEL =
  /许可证编号|备案编?号|许可期限|经营方式|库房地址|生产地址|发证|发票|纳税人|开户|合同编号|甲方/;
const INSTITUTION_NUMBER = /(?<![\dA-Z-])[\dA-Z]{8}-?[\dA-Z]{14}(?![\dA-Z-])/;
const FREE_FORM_NUMBER =
  /(?:(?:证书|授权书?|注册)编?号|^编号|\b(?:certificate|cert\.|licen[cs]e|permit|registration)\s(?:no\b\.?|number|#)|^no\.(?= [A-Z]+\d)|^certificate(?= (?!ISO)[A-Z]{0,4}\d)) ?:?\s?([A-Z\d][\w ./-]{2,40})$/im;
const DIGIT_BY_MISREAD_LETTER = {O: 0, o: 0, I: 1, l: 1, Z: 2, S: 5};

function restoreDigits(text, letterPattern) {
  return text.replace(letterPattern, letter => DIGIT_BY_MISREAD_LETTER[letter]);
}

/** A title ends a short line, unlike a mention of another certificate. */
function findTitleType(text) {
  const titles = Object.entries(TITLE_BY_TYPE).map(([type, title]) => ({
    type,
    index: text.search(
      new RegExp(
        `^(?:[^\\n《凭]{0,11}|[a-z' ]{0,45})(?:${allowLineBreaks(title)})(?: ?\\(.{1,8}\\)|[正副]本)?$`,
        'im',
      ),
    ),
  }));
  const foundTitles = titles.filter(({index}) => index >= 0);
  return sortBy(foundTitles, ({index}) => index)[0]?.type;
}

/** In reading order, without the previous numbers that a renewal cites. */
function findFormattedNumbers(text) {
  const numbers = NUMBER_FORMATS.flatMap(({type, pattern}) =>
    [...text.matchAll(pattern)].map(match => ({
      type,
      index: match.index,
      number: restoreDigits(match[0].replace('\n', ''), /[OoIl]/g),
    })),
  );
  return sortBy(numbers, ({index}) => index).filter(
    ({index}) =>
      !PREVIOUS_NUMBER_LABEL.test(text.slice(Math.max(0, index - 16), index)),
  );
}

function findCreditCode(text) {
  const candidates = text.match(/(?<![\dA-Z])[\dA-Z]{18}(?![\dA-Z])/gi) ?? [];
  return candidates
    .map(code => restoreDigits(code, /[OoIlZS]/g).toUpperCase())
    .find(isValidCreditCode);
}

function findFreeFormNumber(text) {
  const number = text.match(FREE_FORM_NUMBER)?.[1] ?? '';
  return /\d/.test(number) && !/[a-z]{3}/.test(number) ? number : undefined;
}

function findNumber(type, {text, compactText, formattedNumbers}) {
  if (type === 'business_licence') {
    return (
      findCreditCode(compactText) ??
      compactText.match(/注册号:?\n?(\d{15})(?![\dA-Z])/)?.[1]
    );
  }
  if (type === 'institution_permit') {
    return compactText.match(INSTITUTION_NUMBER)?.[0];
  }
  const hasKnownFormat =
    /[一-鿿]/.test(text) && NUMBER_FORMATS.some(format => format.type === type);
  return hasKnownFormat
    ? formattedNumbers.find(candidate => candidate.type === type)?.number
    : findFreeFormNumber(text);
}

/** A credit code is also printed on permits, ISO certificates and invoices. */
function findUntitledType(text, compactText) {
  if (ISO_STANDARD.test(text) && CERTIFICATION_WORD.test(text)) {
    return 'other';
  }
  return findCreditCode(compactText) && !NON_LICENCE_LABEL.test(text)
    ? 'business_licence'
    : null;
}

export function findTypeAndNumber(text) {
  const compactText = text.replace(/ /g, '');
  const formattedNumbers = findFormattedNumbers(compactText);
  const type =
    findTitleType(text) ??
    formattedNumbers[0]?.type ??
    findUntitledType(text, compactText);
  const number = findNumber(type, {text, compactText, formattedNumbers});
  return {type, number: number ?? null};
}
