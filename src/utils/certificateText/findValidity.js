import {sortBy} from '../collections';
import {countDays} from '../dates';
import {findDates} from './findDates';

/** Where two matches overlap, the earlier one wins, and then the longer. */
const PATTERN_BY_KIND = {
  end: /(?:有效期限?|有效日期|许可期限)[:;]?\s?[至到]|(?:截止|失效|到期)日期|\b(?:valid (?:until|to|through|till)|(?:expiry|expiration)(?: date)?|date of expir(?:y|ation)|expires(?: on)?)\b/gi,
  period:
    /有效期限?|(?:许可|授权|营业|经营|合伙)期限|\b(?:period of validity|validity(?: period)?|term of operation|business term)\b/gi,
  effective: /生效日期|\b(?:valid from|effective(?: date| from)?)\b/gi,
  approved: /批准日期|\b(?:approval date|date of approval)\b/gi,
  founded: /成立日期|注册日期|\bdate of establishment\b/gi,
  issued:
    /(?:发证|签发|颁发|备案)日期|\b(?:date of issue|issue date|issued(?: on)?)\b(?! by)/gi,
  ignored:
    /(?:首次|初次|原)[一-鿿]{2}日期|\b(?:original|first|initial) (?:approval date|issue date|issued(?: on)?)/gi,
  noExpiry:
    /长期|永久|不约定期限|无固定期限|\b(?:no expir(?:y|ation)(?: date)?|does not expire|indefinite(?:ly)?|permanent|unlimited|long[- ]term)\b/gi,
};
const VALUE_KINDS = ['date', 'noExpiry'];
/** In order of preference. */
const START_KINDS = ['effective', 'approved', 'founded', 'issued'];

const LABEL_GAP = /^[\s:;.,|_]*(?:[自从为]|from)?[\s:]*$/i;
const RANGE_GAP = /^[\s起,]*(?:[至到~—–-]{1,2}|to|until|through)[\s:]*$/i;
// In a two-column layout, the other column comes between 自… and 至….
const INTERRUPTED_RANGE_GAP = /\n至[\s:]*$/;
const MAX_GAP_LENGTH = 60;

const FIVE_YEAR_TYPES = [
  'registration',
  'device_trading_permit',
  'drug_trading_permit',
  'production_permit',
];
const FIVE_YEARS_IN_DAYS = 1826;
// A renewal is approved up to a year before its five years begin.
const MAX_TERM_DAYS = 6 * 366;

function isValue(token) {
  return VALUE_KINDS.includes(token.kind);
}

function findTokens(text) {
  const candidates = [
    ...findDates(text).map(token => ({...token, kind: 'date'})),
    ...Object.entries(PATTERN_BY_KIND).flatMap(([kind, pattern]) =>
      [...text.matchAll(pattern)].map(match => ({
        kind,
        start: match.index,
        end: match.index + match[0].length,
      })),
    ),
  ];
  const longestFirst = sortBy(candidates, token => token.start - token.end);
  const tokens = [];
  for (const token of sortBy(longestFirst, ({start}) => start)) {
    if (token.start >= (tokens.at(-1)?.end ?? 0)) {
      tokens.push(token);
    }
  }
  return tokens;
}

/** A group is adjacent labels and the adjacent values that follow them. */
function groupTokens(text, tokens) {
  const groups = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const continuesGroup =
      previous &&
      (isValue(token) || !isValue(previous)) &&
      matchesGap(text, previous, token, LABEL_GAP);
    if (!continuesGroup) {
      groups.push({labels: [], values: []});
    }
    groups.at(-1)[isValue(token) ? 'values' : 'labels'].push(token);
  });
  return groups;
}

function matchesGap(text, firstToken, secondToken, pattern) {
  return (
    secondToken.start - firstToken.end <= MAX_GAP_LENGTH &&
    pattern.test(text.slice(firstToken.end, secondToken.start))
  );
}

/**
 * A column of labels may be read before its column of values. Unless the two
 * have the same length, only a value on its label's own line is certain.
 */
function pairLabels(text, {labels, values}) {
  return labels.map((label, index) => {
    if (labels.length === 1 || labels.length === values.length) {
      return {...label, value: values[index]};
    }
    const isOnSameLine =
      label === labels.at(-1) &&
      values.length > 0 &&
      !matchesGap(text, label, values[0], /\n/);
    return {...label, value: isOnSameLine ? values[0] : undefined};
  });
}

function findRangeEnd(text, tokens, startToken) {
  return tokens.find(
    token =>
      isValue(token) &&
      token.start >= startToken.end &&
      (matchesGap(text, startToken, token, RANGE_GAP) ||
        matchesGap(text, startToken, token, INTERRUPTED_RANGE_GAP)),
  );
}

/** Returns the tokens `{first, last}`; `hasStart` even if `first` is unreadable. */
function readPeriod(text, tokens, label) {
  const {value} = label;
  const hasStart = /^[\s:;]*(?:[自从]|from)/i.test(text.slice(label.end));
  if (value?.kind === 'noExpiry') {
    return {last: value};
  }
  if (!value) {
    const last = tokens.find(
      token =>
        isValue(token) &&
        token.start > label.end &&
        matchesGap(text, label, token, /至[\s:]*$/),
    );
    return {hasStart, last};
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
  const labels = groupTokens(text, tokens).flatMap(group =>
    pairLabels(text, group),
  );
  const findLabel = kind =>
    labels.find(label => label.kind === kind && label.value) ??
    labels.find(label => label.kind === kind);

  const periodLabel = findLabel('period');
  const period = periodLabel ? readPeriod(text, tokens, periodLabel) : {};
  // An unreadable date of a preferred label is not replaced by another date.
  const startValue = START_KINDS.map(findLabel).find(Boolean)?.value;
  const first = period.hasStart ? period.first : startValue;
  const last =
    findLabel('end')?.value ??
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
