import {getUniqueValues} from './collections.js';
import {normalizeSearchText} from './searchKey.js';

const MAX_CANDIDATE_COUNT = 8;
const MIN_INTERRUPTED_TOKEN_COUNT = 3;
const MAX_INTERRUPTED_LENGTH_RATIO = 4;
const MIN_CHINESE_SIMILARITY = 0.65;
// Unrelated English words share more letter pairs than Chinese words do.
const MIN_ENGLISH_SIMILARITY = 0.75;

const TOKEN = /[a-z]+|\d+|\p{Script=Han}/gu;
const HAN_CHARACTER = /\p{Script=Han}/u;
const MACHINE_SYNONYM = /[仪计]/g;
const QUALIFIER = /一次性使用|一次性|医用|无菌/g;
const LEADING_QUALIFIER = /^(?:一次性使用|医用|无菌|植入式)(?=.{3})/;
// What follows describes the product: 输液器带针头 is not a needle.
const DESCRIPTION_START =
  /\(|(?<![绷胶血脉袖定腹胸吊韧脐气])带|[含附及]| (?:with|for) /;
/** These kinds stand for any drug or any reagent. */
const GENERIC_NAME = /^其他/;
const INSTRUMENT_ENDING = /[器机仪钳剪刀锉凿锯钻]\P{Script=Han}*$/u;
const IMPLANT_OR_REAGENT_CODE = /^(?:13-|6840)/;

/** Makes British and American, singular and plural spellings equal. */
function normalizeWord(word) {
  return word.length <= 3
    ? word
    : word
        .replace(/[ao]e/g, 'e')
        .replace(/our/g, 'or')
        .replace(/z/g, 's')
        .replace(/e?s$|e$/, '');
}

/** Words, numbers and single Chinese characters. */
function splitTokens(text) {
  const tokens =
    normalizeSearchText(text).replace(MACHINE_SYNONYM, '机').match(TOKEN) ?? [];
  return tokens.map(normalizeWord);
}

/** Each token between spaces, so that `includes` matches only whole tokens. */
function buildKey(text) {
  return ` ${splitTokens(text).join(' ')} `;
}

/** Returns one `{key, tokens, kind}` for each name of each kind. */
export function indexKinds(kinds) {
  return kinds.flatMap(kind => {
    const {name, englishName, otherNames} = kind;
    const names = [
      name,
      name.replace(LEADING_QUALIFIER, ''),
      englishName,
      ...otherNames,
    ];
    return getUniqueValues(names).map(term => ({
      key: buildKey(term),
      tokens: splitTokens(term),
      kind,
    }));
  });
}

/** The noun ends a product name, so the term that ends last wins, then the longest. */
function findContainedKind(terms, text) {
  const textKey = buildKey(text);
  const getEnd = ({key}) => textKey.lastIndexOf(key) + key.length;
  const kinds = terms
    .filter(({key}) => textKey.includes(key))
    .sort(
      (first, second) =>
        getEnd(second) - getEnd(first) || second.key.length - first.key.length,
    )
    .map(term => term.kind);
  const specificKind = kinds.find(
    kind =>
      kind.catalogCode === kinds[0].catalogCode &&
      !GENERIC_NAME.test(kind.name),
  );
  return specificKind ?? kinds[0];
}

function isSubsequence(tokens, textTokens) {
  let index = 0;
  for (const token of textTokens) {
    if (token === tokens[index]) {
      index += 1;
    }
  }
  return index === tokens.length;
}

/** The longest term that `text` has with words inserted: 防褥疮充气床垫 for 防褥疮床垫. */
function findInterruptedKind(terms, text) {
  const textTokens = splitTokens(text);
  const [match] = terms
    .filter(
      ({tokens}) =>
        tokens.length >= MIN_INTERRUPTED_TOKEN_COUNT &&
        textTokens.length <= MAX_INTERRUPTED_LENGTH_RATIO * tokens.length &&
        isSubsequence(tokens, textTokens),
    )
    .sort((first, second) => second.tokens.length - first.tokens.length);
  return match?.kind;
}

function getBigrams(text) {
  const characters = [...splitTokens(text).join('')];
  return getUniqueValues(
    characters
      .slice(1)
      .map((character, index) => characters[index] + character),
  );
}

/** Compares by Dice's coefficient, which tolerates a missing or misspelled part. */
function findSimilarKind(terms, text) {
  const textBigrams = getBigrams(text.replace(QUALIFIER, ''));
  if (textBigrams.length < 2) {
    return undefined;
  }
  let best = {
    similarity: HAN_CHARACTER.test(text)
      ? MIN_CHINESE_SIMILARITY
      : MIN_ENGLISH_SIMILARITY,
  };
  for (const {tokens, kind} of terms) {
    const term = tokens.join('');
    const sharedCount = textBigrams.filter(bigram =>
      term.includes(bigram),
    ).length;
    const similarity =
      (2 * sharedCount) / (term.length - 1 + textBigrams.length);
    if (similarity > best.similarity) {
      best = {similarity, kind};
    }
  }
  return best.kind;
}

/** 手套 is also the noun of 外科手套, which has another code. */
function findRelatedKinds(terms, text, bestKind) {
  const textKey = buildKey(text);
  return terms
    .filter(
      ({key, kind}) =>
        key.endsWith(textKey) && kind.catalogCode !== bestKind.catalogCode,
    )
    .map(term => term.kind);
}

/** 髋臼锉 is a tool for an implant, and 降钙素原分析仪 a reader for a reagent. */
function selectPlausibleTerms(terms, text) {
  if (!INSTRUMENT_ENDING.test(text)) {
    return terms;
  }
  return terms.filter(({key, kind: {catalogCode}}) => {
    const isMaterial =
      catalogCode === null || IMPLANT_OR_REAGENT_CODE.test(catalogCode);
    return !isMaterial || INSTRUMENT_ENDING.test(key);
  });
}

/** Best first, one candidate for each class that a matching kind can have. */
export function findCandidates(allTerms, productName) {
  const text = normalizeSearchText(productName);
  const [nameWithoutDescription] = text.split(DESCRIPTION_START);
  const terms = selectPlausibleTerms(allTerms, nameWithoutDescription);
  const bestKind =
    findContainedKind(terms, nameWithoutDescription) ??
    findContainedKind(terms, text) ??
    findInterruptedKind(terms, text) ??
    findSimilarKind(terms, text);
  if (!bestKind) {
    return [];
  }
  return getUniqueValues([bestKind, ...findRelatedKinds(terms, text, bestKind)])
    .flatMap(({name, englishName, specialty, catalogCode, deviceClasses}) =>
      deviceClasses.map(deviceClass => ({
        name,
        englishName,
        specialty,
        deviceClass,
        catalogCode,
      })),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}
