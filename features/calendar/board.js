// Turns requests and closures into site days, which every view and the wall board draw from.
import { conflictsOf, holdsSlot, resourcesOf } from '#rules/conflicts';
import { DAY_MINUTES, msOf, toSite } from '#rules/time';

/**
 * The part of a request or of a closure that falls on one site day, in minutes on that day's clock.
 * One that began on an earlier day is labelled by the time that it goes on `until`.
 * @typedef {{ id: string, request?: object, closure?: object, from: number, to: number, until?: string, start: { date: string, time: string, minutes: number } }} Span
 *
 * @typedef {object} Day
 * @property {string} date
 * @property {'known'|'loading'|'missing'} state
 * @property {Span[]} spans The requests that pass the filters.
 * @property {Span[]} hidden Those that would show without them.
 * @property {Span[]} closed
 */

/** @returns {Day[]} */
export function daysOf({ dates, requests, closures, passes, zone }) {
  const days = dates.map((day) => ({ ...day, spans: [], hidden: [], closed: [] }));

  function spread(list, kind, item) {
    const [start, end] = [toSite(item.starts_at, zone), toSite(item.ends_at, zone)];
    for (const day of days) {
      if (day.date < start.date || day.date > end.date || (day.date === end.date && end.minutes === 0)) continue;
      const began = start.date < day.date ? { from: 0, until: end.time } : { from: start.minutes };
      day[list].push({
        id: item.id,
        [kind]: item,
        start,
        ...began,
        to: end.date > day.date ? DAY_MINUTES : end.minutes,
      });
    }
  }

  for (const request of requests) {
    if (passes(request)) spread('spans', 'request', request);
    else if (holdsSlot(request)) spread('hidden', 'request', request);
  }
  for (const closure of closures) spread('closed', 'closure', closure);
  return days;
}

/** What is in one list of these days, once each however many of them it touches. */
export const itemsIn = (days, list) => [
  ...new Set(days.flatMap((day) => day[list].map((span) => span.request ?? span.closure))),
];

/** How many requests of each type start on a day, so that one which runs past midnight counts once. */
export function loadOf(day) {
  const load = { delivery: 0, crane: 0, concrete: 0 };
  for (const { request, start } of day.spans) if (start.date === day.date) load[request.type] += 1;
  return load;
}

/** Gives `conflictsOf` for these requests and closures, without comparing each request with every other. */
export function conflictFinder(requests, closures) {
  const byResource = new Map();
  for (const request of requests) {
    const use = { request, start: msOf(request.starts_at), end: msOf(request.ends_at) };
    for (const id of resourcesOf(request)) {
      if (!byResource.has(id)) byResource.set(id, []);
      byResource.get(id).push(use);
    }
  }

  return (request) => {
    if (!holdsSlot(request)) return [];
    const [start, end] = [msOf(request.starts_at), msOf(request.ends_at)];
    const near = new Set();
    for (const id of resourcesOf(request)) {
      for (const use of byResource.get(id) ?? []) if (use.start < end && start < use.end) near.add(use.request);
    }
    return conflictsOf(request, [...near], closures);
  };
}
