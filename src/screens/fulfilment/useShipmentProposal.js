import {useEffect, useState} from 'react';
import {useStores} from '../../hooks/useStores';

/** Fetches a new proposal once; a failed request is repeated when the connection returns. */
export function useShipmentProposal(orderId) {
  const {fulfilment, sync} = useStores();
  const [{proposal, error}, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    if (!proposal) {
      fulfilment.fetchShipmentProposal(orderId).then(
        result => isCurrent && setResult({proposal: result}),
        fetchError => isCurrent && setResult({error: fetchError}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [fulfilment, orderId, proposal, attemptCount, sync.isOnline]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return {proposal, error, retry};
}
