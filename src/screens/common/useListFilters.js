import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {pickFields} from '../../utils/collections';
import {searchRecords} from '../../utils/search';

/**
 * The search text and filters of a list. The filters named in `filterNames` are
 * route params, so another screen can open the list already filtered.
 */
export function useListFilters(filterNames = []) {
  const navigation = useNavigation();
  const {params = {}} = useRoute();
  const [searchText, setSearchText] = useState('');
  const values = pickFields(params, filterNames);
  const hasFilters = Object.values(values).some(value => value !== undefined);

  return {
    values,
    hasFilters,
    searchText,
    setSearchText,
    isNarrowed: hasFilters || searchText.trim() !== '',
    searchRecords: records => searchRecords(records, searchText),
    setFilter: (name, value) => navigation.setParams({[name]: value}),
    clearFilters: () => navigation.setParams(pickFields({}, filterNames)),
    /** The `value` and `onChange` props of a FilterChip. */
    getChipProps: name => ({
      value: values[name],
      onChange: value => navigation.setParams({[name]: value}),
    }),
  };
}

/** The records that equal each defined value of `filterValues`. */
export function filterByFields(records, filterValues) {
  const filters = Object.entries(filterValues).filter(
    ([, value]) => value !== undefined,
  );
  // The same array lets `searchRecords` reuse its last result.
  if (filters.length === 0) {
    return records;
  }
  return records.filter(record =>
    filters.every(([name, value]) => record[name] === value),
  );
}
