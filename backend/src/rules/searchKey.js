import {customPinyin, pinyin} from 'pinyin-pro';

// Trade terms whose characters have more than one reading.
customPinyin({重组: 'chong zu', 阿胶: 'e jiao'});

const HAN_CHARACTER = /\p{Script=Han}/u;

export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase();
}

function getPinyinTerms(name) {
  if (!HAN_CHARACTER.test(name)) {
    return [];
  }
  const syllables = pinyin(name, {toneType: 'none', type: 'array', v: true});
  const initials = syllables.map(([initial]) => initial);
  return [syllables.join(''), initials.join('')];
}

/**
 * Lowercase text to search: the pinyin and initials of `name`, `name` itself and
 * `otherTerms`. Pinyin comes first, so that keys also sort alphabetically.
 */
export function buildSearchKey(name, otherTerms = []) {
  const terms = [...getPinyinTerms(name), name, ...otherTerms];
  return normalizeSearchText(terms.filter(Boolean).join(' '));
}
