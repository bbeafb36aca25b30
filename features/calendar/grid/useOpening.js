import { useLayoutEffect, useState } from 'react';

/**
 * Where a grid opens, which `openAt` works out once for each `focus`, so that others' changes never move the grid.
 * After a change of filters `openAt` is told where the grid is, and need not leave there.
 */
export function useOpening({ day, at, filters }, openAt, scroll, window, content) {
  const key = [day.date, day.state === 'loading', at, window.guessed].join();
  const filtered = JSON.stringify(filters);
  const within = (wanted, side) => Math.max(0, Math.min(wanted, content[side] - window[side]));
  function place(from) {
    const { x, y } = openAt(window, from);
    return { key, filtered, point: { x: within(x, 'width'), y: within(y, 'height') } };
  }

  const [opening, setOpening] = useState(place);
  if (opening.key !== key) setOpening(place());
  else if (opening.filtered !== filtered) setOpening(place(scroll.offset));
  useLayoutEffect(() => scroll.to(opening.point), [scroll, opening]);
  return opening.point;
}
