import {
  findExactMatches,
  findFuzzyMatches,
  normalizeSearchText,
} from './search';

/**
 * Searches each of `groups` (`{kind, records}`) and returns those with a match.
 * Near matches are returned only if no group has an exact one.
 */
export function searchGroups(groups, searchText) {
  const query = normalizeSearchText(searchText);
  const findResults = findMatches =>
    groups
      .map(({kind, records}) => ({kind, records: findMatches(records, query)}))
      .filter(({records}) => records.length > 0);
  const exactResults = findResults(findExactMatches);
  return exactResults.length > 0 ? exactResults : findResults(findFuzzyMatches);
}
