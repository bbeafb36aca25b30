import { HOUR, MINUTE, msOf, toSite } from '#rules/time';

const MARGIN_MS = 2 * HOUR;
const MOST_TICKS = 4;

/**
 * The whole hours that show these `spans`, and as much of the `others` as lies near them; a closure can last weeks.
 * `shareOf` places an instant from 0 to 1, and `ticks` are the instants to label.
 */
export function timelineOf(spans, others, zone) {
  const earliest = (list) => Math.min(...list.map((span) => msOf(span.starts_at)));
  const latest = (list) => Math.max(...list.map((span) => msOf(span.ends_at)));
  const first = Math.max(earliest([...spans, ...others]), earliest(spans) - MARGIN_MS);
  const last = Math.min(latest([...spans, ...others]), latest(spans) + MARGIN_MS);

  const from = first - (first % MINUTE) - (toSite(first, zone).minutes % 60) * MINUTE;
  const step = Math.ceil((last - from) / HOUR / MOST_TICKS) * HOUR;
  const steps = Math.ceil((last - from) / step);
  return {
    ticks: Array.from({ length: steps }, (_, index) => from + index * step),
    shareOf: (instant) => Math.min(Math.max((msOf(instant) - from) / (steps * step), 0), 1),
  };
}

/** The part of two spans that they share. */
export const overlapOf = (one, other) => ({
  starts_at: Math.max(msOf(one.starts_at), msOf(other.starts_at)),
  ends_at: Math.min(msOf(one.ends_at), msOf(other.ends_at)),
});
