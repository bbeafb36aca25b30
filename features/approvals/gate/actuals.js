import { LONGEST_ACTUAL_HOURS, resolveSpan } from '#rules/span';
import { HOUR, isoOf, msOf, toSite } from '#rules/time';

const STILL_RUNNING_MS = 12 * HOUR;

/**
 * The times that Complete offers: the arrival stamp and the time now. The start is never filled in from the plan, or
 * every truck would count as on time, and now is no likely end for a booking that was left open overnight.
 */
export function offeredActuals(request, now) {
  const lastSign = Math.max(msOf(request.ends_at), msOf(request.actual_start ?? request.ends_at));
  return { starts_at: request.actual_start ?? null, ends_at: now < lastSign + STILL_RUNNING_MS ? isoOf(now) : null };
}

/** Those times as a form's `date`, `start` and `end`. With no start, the date is the planned one, or today if earlier. */
export function typedActuals({ starts_at, ends_at }, request, zone) {
  const timeOf = (instant) => (instant ? toSite(instant, zone).time : '');
  const day = starts_at ?? Math.min(msOf(request.starts_at), msOf(ends_at ?? request.starts_at));
  return { date: toSite(day, zone).date, start: timeOf(starts_at), end: timeOf(ends_at) };
}

/** A time that was left as `offered` keeps its very instant. */
export const resolveActuals = (typed, offered, zone) =>
  resolveSpan(typed, zone, { longestHours: LONGEST_ACTUAL_HOURS, keep: offered });
