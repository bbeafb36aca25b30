import { startTransition, useEffect, useState } from 'react';

/** Tells whether a frame on the grid is drawn yet: at once if it is in the `firstView`, and elsewhere just after. */
export function useIsDrawn({ x, y, ...view }) {
  const [whole, setWhole] = useState(false);
  useEffect(() => {
    const next = requestAnimationFrame(() => startTransition(() => setWhole(true)));
    return () => cancelAnimationFrame(next);
  }, []);
  return ({ top, height, left = x, width = view.width }) =>
    whole || (top < y + view.height && top + height > y && left < x + view.width && left + width > x);
}
