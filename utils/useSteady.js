import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest handler, so that memoized parts need not draw again. */
export function useSteady(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
