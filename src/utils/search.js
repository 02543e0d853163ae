import Fuse from 'fuse.js';
import {memoizeByObject, sumBy} from './collections';

const MAX_FUZZY_CANDIDATE_COUNT = 100;
const FUSE_OPTIONS = {
  keys: ['searchKey'],
  threshold: 0.3,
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

/** The records that share the most character pairs with `query`. */
function selectFuzzyCandidates(records, query) {
  const bigrams = getBigrams(query);
  const recordsByMissCount = bigrams.map(() => []);
  for (const record of records) {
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

/** The records whose `searchKey` contains every word of a normalized `query`. */
export const findExactMatches = memoizeByObject((records, query) => {
  const words = query.split(/\s+/);
  return records.filter(record =>
    words.every(word => record.searchKey.includes(word)),
  );
});

/** The exact matches, or else the near ones. The same arguments return the same array. */
export function searchRecords(records, searchText) {
  const query = normalizeSearchText(searchText);
  if (!query) {
    return records;
  }
  const matches = findExactMatches(records, query);
  return matches.length > 0 ? matches : findFuzzyMatches(records, query);
}
