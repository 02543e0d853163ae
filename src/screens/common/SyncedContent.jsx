import {observer} from 'mobx-react-lite';
import {QueryContent} from '../../components';
import {useStores} from '../../hooks/useStores';

/** Renders `children` once `store` has loaded, and a loading or failed state until then. */
export const SyncedContent = observer(({store, skeletonRowCount, children}) => {
  const {sync} = useStores();
  const result = {
    data: store.hasLoaded ? store : undefined,
    error: sync.isOnline ? sync.lastError : {code: 'offline'},
    refresh: sync.syncNow,
  };
  return (
    <QueryContent result={result} skeletonRowCount={skeletonRowCount}>
      {() => children}
    </QueryContent>
  );
});
