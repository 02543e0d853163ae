import {formatNumber, parseWholeNumber} from './numbers';

export const MAX_AMOUNT_FEN = 1_000_000_000_000;

const COMPACT_UNITS = {
  en: [
    {yuan: 1e9, suffix: 'B'},
    {yuan: 1e6, suffix: 'M'},
    {yuan: 1e3, suffix: 'k'},
  ],
  'zh-CN': [
    {yuan: 1e8, suffix: '亿'},
    {yuan: 1e4, suffix: '万'},
  ],
};

function getPrefix(fen) {
  return fen < 0 ? '−¥' : '¥';
}

/** 123450 → "1,234.50". */
export function formatYuan(fen) {
  return `${formatNumber(Math.floor(fen / 100))}.${String(fen % 100).padStart(2, '0')}`;
}

/** 123450 → "¥1,234.50". */
export function formatMoney(fen) {
  return getPrefix(fen) + formatYuan(Math.abs(fen));
}

/** Exact, but without ".00": 123400 → "¥1,234". */
export function formatShortMoney(fen) {
  return formatMoney(fen).replace(/\.00$/, '');
}

function findCompactUnit(yuan, language) {
  return COMPACT_UNITS[language].find(unit => yuan >= unit.yuan);
}

/** Rounded: 61800000 → "¥618k" or "¥61.8万". */
export function formatCompactMoney(fen, language) {
  const yuan = Math.abs(fen) / 100;
  const unit = findCompactUnit(yuan, language);
  if (!unit) {
    return formatShortMoney(fen);
  }
  const unitCount = yuan / unit.yuan;
  return (
    getPrefix(fen) +
    Number(unitCount.toFixed(unitCount < 100 ? 1 : 0)) +
    unit.suffix
  );
}

/** Exact, except that Chinese rounds a large amount: 128460050 → "¥128.46万". */
export function formatReportMoney(fen, language) {
  const yuan = Math.abs(fen) / 100;
  const unit = language === 'zh-CN' && findCompactUnit(yuan, language);
  return unit
    ? getPrefix(fen) + Number((yuan / unit.yuan).toFixed(2)) + unit.suffix
    : formatShortMoney(fen);
}

/** Parses yuan as text, never as a float. Returns `{value}` in fen, or `{errorCode}`. */
export function parseMoney(text) {
  // A Chinese keyboard types the decimal point as "。".
  const normalizedText = text.normalize('NFKC').replace('。', '.').trim();
  const match = /^¥?\s*([\d,]*)(?:\.(\d*))?\s*元?$/.exec(normalizedText);
  if (!match || !/\d/.test(normalizedText)) {
    return {errorCode: 'not_amount'};
  }
  const [, wholeDigits, fractionDigits = ''] = match;
  const yuan = parseWholeNumber(wholeDigits || '0');
  if (yuan.errorCode) {
    return {errorCode: 'not_amount'};
  }
  if (/[1-9]/.test(fractionDigits.slice(2))) {
    return {errorCode: 'fraction_of_fen'};
  }
  return {
    value: yuan.value * 100 + Number(fractionDigits.padEnd(2, '0').slice(0, 2)),
  };
}
