import { msOf, toSite } from '#rules/time';

/** The notices, newest first, with a `{ day }` row above each day's. */
export function inboxRows(notices, zone) {
  const dayOf = (notice) => notice && toSite(notice.at, zone).date;
  return [...notices]
    .sort((a, b) => msOf(b.at) - msOf(a.at) || b.id - a.id)
    .flatMap((notice, index, sorted) =>
      dayOf(notice) === dayOf(sorted[index - 1]) ? [{ notice }] : [{ day: dayOf(notice) }, { notice }],
    );
}
