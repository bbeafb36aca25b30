import { conflictsOf } from './conflicts.js';
import { isInWorkHours, resolveSpan, typedSpan } from './span.js';
import { DAY, MINUTE, isoOf, msOf, overlaps } from './time.js';

const QUARTER = 15 * MINUTE;
const END_OF_CALENDAR = Date.UTC(2100, 0);

// Every zone's offset is a whole number of quarters, so a quarter hour in UTC is one on site.
const nextQuarter = (ms) => Math.ceil(ms / QUARTER) * QUARTER;

/** False in the hour that the clocks repeat, where a form would read the times as the first of the two. */
function canBeTyped(slot, zone) {
  const typed = resolveSpan(typedSpan(slot.starts_at, slot.ends_at, zone), zone);
  return typed.starts_at === slot.starts_at && typed.ends_at === slot.ends_at;
}

/**
 * The next spans of a request's length in which nothing stands in its way. They start on a quarter hour, at or
 * after `from`, end by `until` and do not overlap each other. They keep to work hours if the request does.
 * @returns {{ starts_at: string, ends_at: string }[]}
 */
export function freeSlots(request, { others = [], closures = [], project, from, until = END_OF_CALENDAR, count = 3 }) {
  const length = msOf(request.ends_at) - msOf(request.starts_at);
  const keepsHours = isInWorkHours(request, project);
  const inTheWay = conflictsOf({ ...request, starts_at: from, ends_at: until }, others, closures);
  const slots = [];

  let start = nextQuarter(msOf(from));
  let unfitSince = start;
  while (slots.length < count && start + length <= msOf(until)) {
    const slot = { starts_at: isoOf(start), ends_at: isoOf(start + length) };
    const blocker = inTheWay.find((other) => overlaps(start, start + length, other.starts_at, other.ends_at));
    if (blocker) {
      start = unfitSince = nextQuarter(msOf(blocker.ends_at));
    } else if ((!keepsHours || isInWorkHours(slot, project)) && canBeTyped(slot, project.time_zone)) {
      slots.push(slot);
      start = unfitSince = nextQuarter(start + length);
    } else {
      start += QUARTER;
      // Work hours repeat daily, so a length that fits nowhere in three free days never will.
      if (start - unfitSince > 3 * DAY) break;
    }
  }
  return slots;
}
