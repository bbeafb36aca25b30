import { DAY_MINUTES, HOUR, addDays, fromSite, isDate, isTime, minutesOf, msOf, toSite } from './time.js';

export const LONGEST_HOURS = 12;
export const LONGEST_ACTUAL_HOURS = 24;

export const SKIPPED_TIME = 'The clocks go forward and skip this time. Choose another.';

/** What is wrong with a span's end, in words, or null. */
export function spanProblem(start, end, longestHours = LONGEST_HOURS) {
  const length = msOf(end) - msOf(start);
  if (length <= 0) return 'The end must be after the start.';
  if (length <= longestHours * HOUR) return null;
  return `That is ${Number((length / HOUR).toFixed(2))} hours. The most is ${longestHours}.`;
}

/** A span as people type it: a date and two site times. */
export function typedSpan(start, end, zone) {
  const { date, time } = toSite(start, zone);
  return { date, start: time, end: toSite(end, zone).time };
}

export const endsNextDay = ({ start, end }) => isTime(start) && isTime(end) && end < start;

/**
 * Turns a typed span into instants. An end before the start means the next day.
 * A time that still reads as it does in `keep` keeps that instant, which may be the second of two.
 * @returns {{ starts_at: string, ends_at: string } | { field: string, problem: string }}
 */
export function resolveSpan({ date, start, end }, zone, { longestHours = LONGEST_HOURS, keep } = {}) {
  if (!isDate(date)) return { field: 'date', problem: 'Choose a date.' };
  if (!isTime(start)) return { field: 'start', problem: 'Choose a start time.' };
  if (!isTime(end)) return { field: 'end', problem: 'Choose an end time.' };

  const instantOf = (day, time, kept) => {
    const shown = kept && toSite(kept, zone);
    return shown?.date === day && shown.time === time ? kept : fromSite(day, time, zone);
  };
  const starts_at = instantOf(date, start, keep?.starts_at);
  const ends_at = instantOf(endsNextDay({ start, end }) ? addDays(date, 1) : date, end, keep?.ends_at);
  if (!starts_at) return { field: 'start', problem: SKIPPED_TIME };
  if (!ends_at) return { field: 'end', problem: SKIPPED_TIME };

  const problem = spanProblem(starts_at, ends_at, longestHours);
  return problem ? { field: 'end', problem } : { starts_at, ends_at };
}

const minutesOnTheClock = (from, to) => (to - from + DAY_MINUTES) % DAY_MINUTES;

/** Whether a span lies wholly inside one of the site's shifts, which may run through midnight. */
export function isInWorkHours({ starts_at, ends_at }, { time_zone, work_start, work_end }) {
  const [start, end] = [starts_at, ends_at].map((instant) => toSite(instant, time_zone).minutes);
  const opens = minutesOf(work_start);
  return (
    minutesOnTheClock(opens, start) + minutesOnTheClock(start, end) <= minutesOnTheClock(opens, minutesOf(work_end))
  );
}
