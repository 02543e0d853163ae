import Fuse from 'fuse.js';
import {memoizeByObject, sumBy} from './collections';

const MAX_FUZZY_CANDIDATE_COUNT = 100;
const MAX_TYPOS_PER_CHARACTER = 0.3;
const FUSE_OPTIONS = {
  keys: ['searchKey'],
  threshold: MAX_TYPOS_PER_CHARACTER,
  ignoreLocation: true,
};

export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase().trim();
}

function getBigrams(text) {
  return Array.from({length: text.length - 1}, (_, index) =>
    text.slice(index, index + 2),
  );
}

/** One more segment than `query` may have typos, so a near match contains one unchanged. */
function getSegments(query) {
  const segmentCount = Math.floor(query.length * MAX_TYPOS_PER_CHARACTER) + 1;
  const getOffset = index => Math.round((index * query.length) / segmentCount);
  return Array.from({length: segmentCount}, (_, index) =>
    query.slice(getOffset(index), getOffset(index + 1)),
  );
}

/** The records that share the most character pairs with `query`. */
function selectFuzzyCandidates(records, query) {
  const bigrams = getBigrams(query);
  const recordsByMissCount = bigrams.map(() => []);
  const segments = getSegments(query);
  const possibleMatches = records.filter(({searchKey}) =>
    segments.some(segment => searchKey.includes(segment)),
  );
  for (const record of possibleMatches) {
    const missCount = sumBy(bigrams, bigram =>
      record.searchKey.includes(bigram) ? 0 : 1,
    );
    if (missCount < bigrams.length) {
      recordsByMissCount[missCount].push(record);
    }
  }
  return recordsByMissCount
    .flatMap(group => group.slice(0, MAX_FUZZY_CANDIDATE_COUNT))
    .slice(0, MAX_FUZZY_CANDIDATE_COUNT);
}

/** Near matches of a normalized `query`. Fuse is too slow for a whole list. */
export const findFuzzyMatches = memoizeByObject((records, query) =>
  new Fuse(selectFuzzyCandidates(records, query), FUSE_OPTIONS)
    .search(query)
    .map(result => result.item),
);

const lastSearchByRecords = new WeakMap();

/** The records whose `searchKey` contains every word of a normalized `query`. */
export function findExactMatches(records, query) {
  const lastSearch = lastSearchByRecords.get(records);
  if (lastSearch?.query === query) {
    return lastSearch.matches;
  }
  // Typing on can only narrow the last matches.
  const candidates =
    lastSearch && query.startsWith(lastSearch.query)
      ? lastSearch.matches
      : records;
  const words = query.split(/\s+/);
  const matches = candidates.filter(record =>
    words.every(word => record.searchKey.includes(word)),
  );
  lastSearchByRecords.set(records, {query, matches});
  return matches;
}

/** The exact matches, or else the near ones. The same arguments return the same array. */
export function searchRecords(records, searchText) {
  const query = normalizeSearchText(searchText);
  if (!query) {
    return records;
  }
  const matches = findExactMatches(records, query);
  return matches.length > 0 ? matches : findFuzzyMatches(records, query);
}
