import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback} from 'react';
import {useLatestCallback} from './useLatestCallback';
import {useStores} from './useStores';

/**
 * Reads a value that the server computes. `query` is `{key, fetch}`, or null to
 * read nothing. The cached value is returned at once; it is fetched again when
 * the screen gains focus, the connection returns or a synced record changes.
 */
export function useServerQuery(query) {
  const {queries, sync} = useStores();
  const key = query?.key;
  const refreshQuery = useLatestCallback(() => queries.refresh(query));

  // A reaction, so that neither focus nor a sync renders the screen again.
  useFocusEffect(
    useCallback(() => {
      if (!key) {
        return undefined;
      }
      return reaction(
        () => [sync.isDisconnected, sync.revision],
        () => refreshQuery(),
        {fireImmediately: true},
      );
    }, [key, sync, refreshQuery]),
  );

  const {data, error} = queries.getState(key);
  return {data, error, refresh: () => queries.refresh(query)};
}
