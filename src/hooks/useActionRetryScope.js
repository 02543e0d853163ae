import {useEffect} from 'react';
import {useStores} from './useStores';

/**
 * While the calling form is mounted, repeating an unanswered action retries it.
 * In a later form the same values may mean a second action.
 */
export function useActionRetryScope() {
  const workspace = useStores();
  useEffect(() => () => workspace?.sync.actionRunner.endRetries(), [workspace]);
}
