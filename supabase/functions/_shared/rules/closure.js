import { SKIPPED_TIME } from './span.js';
import { requiredText } from './text.js';
import { boundsOf, fromSite, isDate, isTime, msOf } from './time.js';

export const closureReasonSchema = requiredText(120, 'Say why, so that people can plan around it.');

/**
 * Turns a closure's typed span, which may run over many days, into instants.
 * @returns {{ starts_at: string, ends_at: string } | { field: string, problem: string }}
 */
export function resolveClosureSpan({ allDay, firstDate, start, lastDate, end }, zone) {
  if (!isDate(firstDate)) return { field: 'firstDate', problem: 'Choose a date.' };
  if (!isDate(lastDate)) return { field: 'lastDate', problem: 'Choose a date.' };
  if (lastDate < firstDate) return { field: 'lastDate', problem: 'The last day cannot be before the first.' };
  if (allDay) {
    const { from, to } = boundsOf(firstDate, lastDate, zone);
    return { starts_at: from, ends_at: to };
  }

  if (!isTime(start)) return { field: 'start', problem: 'Choose a time.' };
  if (!isTime(end)) return { field: 'end', problem: 'Choose a time.' };
  const [starts_at, ends_at] = [fromSite(firstDate, start, zone), fromSite(lastDate, end, zone)];
  if (!starts_at) return { field: 'start', problem: SKIPPED_TIME };
  if (!ends_at) return { field: 'end', problem: SKIPPED_TIME };
  if (msOf(ends_at) <= msOf(starts_at)) return { field: 'end', problem: 'It must reopen after it closes.' };
  return { starts_at, ends_at };
}
