import {useDeferredValue} from 'react';

/** True only in a component's first render; the next one does not block input. */
export function useIsFirstRender() {
  return useDeferredValue(false, true);
}

/** Renders content that starts below a phone's screen after the content above it. */
export function Deferred({children}) {
  return useIsFirstRender() ? null : children;
}
