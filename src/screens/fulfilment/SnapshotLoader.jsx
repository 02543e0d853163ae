import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useStores} from '../../hooks/useStores';
import {LoadingScreen} from '../common/LoadingScreen';

/**
 * Calls `fetchData` once and renders `children(data)`, so that a sync never
 * changes an open form. A failed request is repeated when the connection returns.
 */
export const SnapshotLoader = observer(({title, fetchData, children}) => {
  const {sync} = useStores();
  const [{data, error}, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);
  const fetchLatestData = useLatestCallback(fetchData);

  useEffect(() => {
    let isCurrent = true;
    if (!data) {
      fetchLatestData().then(
        result => isCurrent && setResult({data: result}),
        fetchError => isCurrent && setResult({error: fetchError}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [fetchLatestData, data, attemptCount, sync.isOnline]);

  function retryFetch() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  if (data) {
    return children(data);
  }
  return <LoadingScreen title={title} error={error} onRetry={retryFetch} />;
});
