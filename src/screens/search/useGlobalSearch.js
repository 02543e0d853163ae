import {useEffect, useState} from 'react';
import {useStores} from '../../hooks/useStores';
import {searchGroups} from '../../utils/searchGroups';

const DEBOUNCE_MS = 300;
const SERVER_RESULT_LIMIT = 50;

// A kind is the name of a store.
const PERMISSION_BY_KIND = {
  customers: 'customers.read',
  products: 'products.read',
  partners: 'partners.read',
  orders: 'orders.read',
  batches: 'batches.read',
};
const PARTLY_CACHED_KINDS = ['orders', 'batches'];

function getSearchableKinds(workspace) {
  return Object.keys(PERMISSION_BY_KIND).filter(kind =>
    workspace.hasPermission(PERMISSION_BY_KIND[kind]),
  );
}

function fetchOlderMatches(workspace, searchText) {
  return Promise.all(
    getSearchableKinds(workspace)
      .filter(kind => PARTLY_CACHED_KINDS.includes(kind))
      .map(kind =>
        workspace[kind].fetchPage({q: searchText, limit: SERVER_RESULT_LIMIT}),
      ),
  );
}

/** Adds the server's matches to the caches. Returns `pending`, `done` or `failed`. */
function useServerSearch(searchText) {
  const workspace = useStores();
  const {isOnline} = workspace.sync;
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!searchText) {
      return undefined;
    }
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const status = await fetchOlderMatches(workspace, searchText).then(
        () => 'done',
        () => 'failed',
      );
      if (isCurrent) {
        setOutcome({searchText, status});
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [workspace, searchText, isOnline]);

  return outcome?.searchText === searchText ? outcome.status : 'pending';
}

/** Searches every kind of record that the role may read. */
export function useGlobalSearch(searchText) {
  const workspace = useStores();
  const serverStatus = useServerSearch(searchText);
  const kinds = getSearchableKinds(workspace);
  const groups = kinds.map(kind => ({
    kind,
    records: workspace[kind].sortedRecords ?? workspace[kind].records,
  }));
  return {
    kinds,
    results: searchText ? searchGroups(groups, searchText) : [],
    serverStatus,
  };
}
