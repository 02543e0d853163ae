import {countDays} from '../dates';
import {findLabels, findTokens, isValue, matchesGap} from './tokens';

/** In order of preference. */
const START_KINDS = ['effective', 'approved', 'founded', 'issued'];

const RANGE_GAP = /^[\s起,]*(?:[至到~—–-]{1,2}|to|until|through)[\s:]*$/i;
// In a two-column layout, the other column comes between 自… and 至….
const INTERRUPTED_RANGE_GAP = /\n至[\s:]*$/;
// After 经营范围, 至 belongs to a period that the scope quotes.
const LOST_START_GAP = /^(?![\s\S]*经营范围)[\s\S]*至[\s:]*$/;
// 自 and 至 may be read as a column, before both of their dates.
const STACKED_RANGE_GAP = /自\s?至[\s:]*$/;

const FIVE_YEAR_TYPES = [
  'registration',
  'device_trading_permit',
  'drug_trading_permit',
  'production_permit',
];
const FIVE_YEARS_IN_DAYS = 1826;
// A renewal is approved up to a year before its five years begin.
const MAX_TERM_DAYS = 6 * 366;

function findRangeEnd(text, tokens, startToken) {
  return tokens.find(
    token =>
      isValue(token) &&
      token.start >= startToken.end &&
      (matchesGap(text, startToken, token, RANGE_GAP) ||
        matchesGap(text, startToken, token, INTERRUPTED_RANGE_GAP)),
  );
}

/** The period from `first` to the next token, if `gapPattern` joins the two. */
function readRange(text, tokens, first, gapPattern = RANGE_GAP) {
  const last = tokens[tokens.indexOf(first) + 1];
  return last && isValue(last) && matchesGap(text, first, last, gapPattern)
    ? {hasStart: true, first, last}
    : undefined;
}

/** Unlike a quoted period, a certificate's own repeats its founding or issue date. */
function findOwnRange(text, tokens, values) {
  return values
    .filter(first =>
      tokens.some(
        token => token !== first && token.date && token.date === first.date,
      ),
    )
    .map(first => readRange(text, tokens, first))
    .find(Boolean);
}

/** Reads a period whose values do not follow `label` directly. */
function readDetachedPeriod(text, tokens, label) {
  const values = tokens.filter(
    token => isValue(token) && token.start > label.end,
  );
  const value = values.find(token =>
    matchesGap(text, label, token, LOST_START_GAP),
  );
  if (value && matchesGap(text, label, value, STACKED_RANGE_GAP)) {
    return readRange(text, tokens, value, /^\s*$/);
  }
  return findOwnRange(text, tokens, values) ?? {last: value};
}

/** Returns the tokens `{first, last}`; `hasStart` even if `first` is unreadable. */
function readPeriod(text, tokens, label) {
  const {value} = label;
  const hasStart = /^[\s:;]*(?:[自从]|from)/i.test(text.slice(label.end));
  if (value?.kind === 'noExpiry') {
    return {last: value};
  }
  if (!value) {
    return {hasStart, ...readDetachedPeriod(text, tokens, label)};
  }
  const last = findRangeEnd(text, tokens, value);
  // A single date without 自 may be either end of the period.
  return last || hasStart ? {hasStart: true, first: value, last} : {};
}

/** The date under a seal has no label, but its five-year term identifies it. */
function findTermStart(tokens, validTo) {
  return tokens.find(
    ({date}) =>
      date &&
      validTo &&
      Math.abs(countDays(date, validTo) - FIVE_YEARS_IN_DAYS) <= 1,
  )?.date;
}

function isPlausibleTerm(type, validFrom, validTo) {
  const dayCount = countDays(validFrom, validTo);
  return (
    dayCount > 0 &&
    (dayCount <= MAX_TERM_DAYS || !FIVE_YEAR_TYPES.includes(type))
  );
}

/** The business scope of a licence may quote the terms of other permits. */
function removeQuotedTerms(text, type) {
  return type === 'business_licence' && text.includes('经营范围')
    ? text.replace(/有效期限?|许可期限/g, '…')
    : text;
}

export function findValidity(certificateText, type) {
  const text = removeQuotedTerms(certificateText, type);
  const tokens = findTokens(text);
  const labels = findLabels(text, tokens);
  const findLabel = kind =>
    labels.find(label => label.kind === kind && label.value) ??
    labels.find(label => label.kind === kind);

  const periodLabel = findLabel('period');
  const endValue = findLabel('end')?.value;
  // Some forms have a whole period after 有效期至.
  const endRange = endValue && readRange(text, tokens, endValue);
  const period =
    endRange ?? (periodLabel ? readPeriod(text, tokens, periodLabel) : {});
  // Elsewhere than on a filing, a plain 日期 may be the rest of any label.
  const startKinds = text.includes('备案')
    ? [...START_KINDS, 'dated']
    : START_KINDS;
  // An unreadable date of a preferred label is not replaced by another date.
  const startValue = startKinds.map(findLabel).find(Boolean)?.value;
  const first = period.hasStart ? period.first : startValue;
  const last =
    endRange?.last ??
    endValue ??
    period.last ??
    (first && findRangeEnd(text, tokens, first));

  const validTo = last?.date ?? null;
  const validFrom = first?.date ?? findTermStart(tokens, validTo) ?? null;
  if (validFrom && validTo && !isPlausibleTerm(type, validFrom, validTo)) {
    return {validFrom: null, validTo: null, hasNoExpiry: null};
  }
  const hasNoExpiry = last?.kind === 'noExpiry';
  return {
    validFrom,
    validTo,
    hasNoExpiry: validTo || hasNoExpiry ? hasNoExpiry : null,
  };
}
