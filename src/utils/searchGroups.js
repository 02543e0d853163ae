import {normalizeSearchText, searchRecords} from './search';

/**
 * Searches each of `groups` (`{kind, records}`) and returns those with a match.
 * Near matches are returned only if no group has an exact one.
 */
export function searchGroups(groups, searchText) {
  const words = normalizeSearchText(searchText).split(/\s+/);
  const results = groups
    .map(({kind, records}) => ({
      kind,
      records: searchRecords(records, searchText),
    }))
    .filter(({records}) => records.length > 0);
  const exactResults = results.filter(({records}) =>
    words.every(word => records[0].searchKey.includes(word)),
  );
  return exactResults.length > 0 ? exactResults : results;
}
