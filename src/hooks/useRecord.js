import {useEffect, useState} from 'react';
import {useStores} from './useStores';

/**
 * Returns the cached record, and fetches one that is outside the cache. A failed
 * fetch is repeated when the connection returns.
 */
export function useRecord(store, id) {
  const {isDisconnected} = useStores().sync;
  const [failure, setFailure] = useState(null);
  const record = id ? store.getById(id) : undefined;
  const error = failure?.id === id ? failure?.error : undefined;
  const needsFetch = Boolean(id) && !record && !error && store.isRestored;

  useEffect(() => {
    if (!isDisconnected) {
      setFailure(null);
    }
  }, [isDisconnected]);

  useEffect(() => {
    if (needsFetch) {
      store
        .fetchById(id)
        .catch(fetchError => setFailure({id, error: fetchError}));
    }
  }, [store, id, needsFetch]);

  return {record, error, retry: () => setFailure(null)};
}
