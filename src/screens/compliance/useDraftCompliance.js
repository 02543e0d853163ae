import {useEffect} from 'react';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';

/** `{checks}` for an order that is being edited. Reads nothing without `counterpartyId`. */
export function useDraftCompliance({kind, counterpartyId, productIds}) {
  const {certificates} = useStores();
  const query = {
    kind,
    counterpartyId,
    productIds: [...new Set(productIds)].sort().join(','),
  };
  const queryJson = JSON.stringify(query);

  // All drafts share one cache key, so that editing does not grow the device's cache.
  const {data, error, refresh} = useServerQuery(
    counterpartyId
      ? {
          key: 'compliance/draft',
          fetch: async () => ({
            ...(await certificates.api.getDraftCompliance(query)),
            queryJson,
          }),
        }
      : null,
  );
  const refreshChecks = useLatestCallback(() => counterpartyId && refresh());
  useEffect(() => {
    refreshChecks();
  }, [queryJson, refreshChecks]);

  return {
    data: data?.queryJson === queryJson ? data : undefined,
    error,
    refresh,
  };
}
