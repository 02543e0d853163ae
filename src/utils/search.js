import Fuse from 'fuse.js';
import {sortBy} from './collections';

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

// Fuse is too slow for a large list, so it ranks only the records that share
// the most character pairs with the query.
function findFuzzyMatches(records, query) {
  const bigrams = getBigrams(query);
  const scoredRecords = records
    .map(record => ({
      record,
      score: bigrams.filter(bigram => record.searchKey.includes(bigram)).length,
    }))
    .filter(entry => entry.score > 0);
  const candidates = sortBy(scoredRecords, entry => entry.score, 'descending')
    .slice(0, MAX_FUZZY_CANDIDATE_COUNT)
    .map(entry => entry.record);
  return new Fuse(candidates, FUSE_OPTIONS)
    .search(query)
    .map(result => result.item);
}

/** The records whose `searchKey` contains every word, or else the near matches. */
export function searchRecords(records, searchText) {
  const query = normalizeSearchText(searchText);
  if (!query) {
    return records;
  }
  const words = query.split(/\s+/);
  const matches = records.filter(record =>
    words.every(word => record.searchKey.includes(word)),
  );
  return matches.length > 0 ? matches : findFuzzyMatches(records, query);
}
