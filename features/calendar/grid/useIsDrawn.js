import { startTransition, useEffect, useState } from 'react';

/** Tells whether a `{ frame }` is drawn yet: at once between `firstTop` and `firstBottom`, and elsewhere just after. */
export function useIsDrawn({ firstTop, firstBottom }) {
  const [whole, setWhole] = useState(false);
  useEffect(() => {
    const next = requestAnimationFrame(() => startTransition(() => setWhole(true)));
    return () => cancelAnimationFrame(next);
  }, []);
  return ({ frame }) => whole || (frame.top < firstBottom && frame.top + frame.height > firstTop);
}
