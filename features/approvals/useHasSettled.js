import { useEffect, useState } from 'react';

const SETTLE_MS = 400;

/**
 * False for a moment after `shown` changes, and at the start unless `first` is the same. A button that has just come
 * under the thumb waits for it, so that the second half of a gloved double tap decides nothing.
 */
export function useHasSettled(shown, first) {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled === shown;
}
