import { useState } from 'react';
import { contentOf } from './gridLayout';

/**
 * Where a grid opens. It is worked out once for each `focus`, so that others' changes never move the grid.
 * `pointAmong` gets the columns that it may go to: the day's own, or all of them after a change of filters.
 */
export function useOpening({ day, at, filters }, columns, window, pointAmong) {
  const key = [day.date, day.state === 'loading', at, window.guessed].join();
  const filtered = JSON.stringify(filters);
  const within = (wanted, side) => Math.max(0, Math.min(wanted, contentOf(columns)[side] - window[side]));
  function place(among = columns.filter((column) => column.date === day.date)) {
    const { x, y } = pointAmong(among);
    return { key, filtered, point: { x: within(x, 'width'), y: within(y, 'height') } };
  }

  const [opening, setOpening] = useState(place);
  if (opening.filtered !== filtered) setOpening(place(columns));
  else if (opening.key !== key) setOpening(place());
  return opening.point;
}
