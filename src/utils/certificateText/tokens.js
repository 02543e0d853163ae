import {sortBy} from '../collections';
import {findDates} from './findDates';

/** Where two matches overlap, the earlier one wins, and then the longer. */
const PATTERN_BY_KIND = {
  end: /(?:有效期限?|有效日期|许可期限)[:;]?\s?[至到]|(?:截止|失效|到期)日期|批准文号有效期(?:[:;]?\s?至)?|\b(?:valid (?:until|to|through|till)|(?:expiry|expiration)(?: date)?|date of expir(?:y|ation)|expires(?: on)?)\b/gi,
  period:
    /有效期限?|(?:许可|授权|营业|经营|合伙)期限|\b(?:period of validity|validity(?: period)?|valid(?=:)|term of operation|business term)\b/gi,
  effective: /生效日期|\b(?:valid from|effective(?: date| from)?)\b/gi,
  approved: /批准日期|\b(?:approval date|date of approval)\b/gi,
  founded: /成立日期|注册日期|\bdate of establishment\b/gi,
  issued:
    /(?:发证|颁证|签发|颁发|备案)日期|\b(?:date of issu(?:e|ance)|issu(?:e|ing|ance) date|issued(?: on)?)\b(?! by)/gi,
  dated: /^日期/gm,
  ignored:
    /(?:首次|初次|原)[一-鿿]{2}日期|\b(?:original|first|initial) (?:approval date|issue date|issued(?: on)?)/gi,
  noExpiry:
    /长期|永久|不约定期限|无固定期限|\b(?:no expir(?:y|ation)(?: date)?|does not expire|indefinite(?:ly)?|permanent|unlimited|long[- ]term)\b/gi,
};
const VALUE_KINDS = ['date', 'noExpiry'];

const LABEL_GAP = /^[\s:;.,|_]*(?:[自从为]|from)?[\s:]*$/i;
const MAX_GAP_LENGTH = 60;

export function isValue(token) {
  return VALUE_KINDS.includes(token.kind);
}

export function findTokens(text) {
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

export function matchesGap(text, firstToken, secondToken, pattern) {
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

/** Returns the label tokens, each with its `value` token where it has one. */
export function findLabels(text, tokens) {
  return groupTokens(text, tokens).flatMap(group => pairLabels(text, group));
}
