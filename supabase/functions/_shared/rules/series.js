import { resolveSpan } from './span.js';
import { addDays, isDate, weekdayOf } from './time.js';

const MOST_IN_SERIES = 60;

/**
 * @typedef {object} Repeat
 * @property {number[]} weekdays 0 is Sunday.
 * @property {string} until The last date that may be booked.
 * @property {string[]} skipped
 */

/** It stops one past the most, which is enough to tell that there are too many. */
function datesOf(first, { weekdays, until }) {
  const dates = [];
  for (let date = first; date <= until && dates.length <= MOST_IN_SERIES; date = addDays(date, 1)) {
    if (weekdays.includes(weekdayOf(date))) dates.push(date);
  }
  return dates;
}

const refused = (problem) => ({ dates: [], booked: [], problem });

/**
 * Lays a typed span on each date of a repeat, at the same site time whatever the clocks do in between.
 * Each of `dates` has its `date` and whether it is `skipped`, with its instants or else its own `problem`.
 * `booked` are those that will be saved.
 * @param {Repeat} repeat
 */
export function planSeries({ date: first, start, end }, repeat, zone) {
  if (!isDate(first)) return refused('Choose the first date.');
  if (repeat.weekdays.length === 0) return refused('Choose at least one weekday.');
  if (!isDate(repeat.until)) return refused('Choose the date that it repeats until.');
  if (repeat.until < first) return refused('The repeat ends before its first date.');

  const days = datesOf(first, repeat);
  if (days.length === 0) return refused('None of those weekdays comes before the repeat ends.');
  if (days.length > MOST_IN_SERIES) {
    const problem = `A repeat holds ${MOST_IN_SERIES} bookings at most. End it sooner.`;
    return { ...refused(problem), latestUntil: days[MOST_IN_SERIES - 1] };
  }

  const dates = days.map((date) => ({
    date,
    skipped: repeat.skipped.includes(date),
    ...resolveSpan({ date, start, end }, zone),
  }));
  const booked = dates.filter((planned) => !planned.skipped && !planned.problem);
  return { dates, booked, problem: booked.length === 0 ? 'Keep at least one date.' : undefined };
}
