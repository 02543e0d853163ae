import {useRef, useState} from 'react';
import {showErrorToast} from '../Toast/Toast';

/**
 * While the promise that `onPress` returns is pending, ignores further presses.
 * A rejection is shown as a toast.
 */
export function usePendingPress(onPress) {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    await result.catch(showErrorToast);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return {isPending, handlePress};
}
