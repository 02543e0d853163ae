import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useLatestCallback} from './useLatestCallback';
import {useStores} from './useStores';

/**
 * Reads a value that the server computes. `query` is `{key, fetch}`, or null to
 * read nothing. The cached value is returned at once; it is fetched again when
 * the screen gains focus, the connection returns or a synced record changes.
 */
export function useServerQuery(query) {
  const {queries, sync} = useStores();
  const isFocused = useIsFocused();
  const key = query?.key;
  const refreshQuery = useLatestCallback(() => queries.refresh(query));

  useEffect(() => {
    if (key && isFocused) {
      refreshQuery();
    }
  }, [key, isFocused, sync.isDisconnected, sync.revision, refreshQuery]);

  const {data, error} = queries.getState(key);
  return {data, error, refresh: () => queries.refresh(query)};
}
