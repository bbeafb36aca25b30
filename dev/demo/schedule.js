import { addDays, datesFrom, timeOf, weekdayOf } from '#rules/time';
import { OTHER_WORK, POURS } from './work.js';

const WEEKS = 6;

function planDay(date, level, today, random) {
  // Whoever tries the app on a Sunday should still meet a working day.
  const weekend = date !== today && [0, 6].includes(weekdayOf(date));
  const wanted = [...(weekend ? [] : [random.pick(POURS)]), ...random.shuffle(OTHER_WORK).slice(0, weekend ? 4 : 10)];
  const freeFrom = {};
  return wanted.flatMap((work) => {
    const needs = [work.gate, work.equipment].filter(Boolean);
    const start = Math.max(...needs.map((name) => freeFrom[name] ?? 6 * 60)) + random.pick([0, 0, 15, 30]);
    const end = start + work.minutes;
    if (end > 17 * 60) return [];
    for (const name of needs) freeFrom[name] = end;
    return { ...work, title: work.title.replace('{n}', level), date, start: timeOf(start), end: timeOf(end) };
  });
}

/** Six weeks of work around a date, with nothing in conflict. */
export function planWeeks(today, random) {
  return datesFrom(addDays(today, (-WEEKS * 7) / 2), WEEKS * 7).flatMap((date, day) =>
    planDay(date, 6 + Math.floor(day / 7), today, random),
  );
}
