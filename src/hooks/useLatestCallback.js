import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a stable function that calls the `callback` of the latest render.
 * React 19.2's useEffectEvent keeps the first one inside `memo`, and so inside
 * every `observer`.
 */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
