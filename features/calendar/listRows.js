import { msOf } from '#rules/time';

/** Under way: it has arrived and is not done, or the clock is inside its window. */
function isOn(request, now) {
  if (request.status === 'completed') return false;
  if (request.status === 'approved' && request.actual_start) return true;
  return msOf(request.starts_at) <= now && now < msOf(request.ends_at);
}

/** Today's spans as `earlier`, `on`, `next` and `later`. Next is whatever starts within an hour of the first to come. */
function partsOfToday(spans, now) {
  const parts = { earlier: [], on: [], next: [], later: [] };
  for (const span of spans) {
    const { request } = span;
    if (isOn(request, now)) parts.on.push(span);
    else if (request.status === 'completed' || msOf(request.starts_at) <= now) parts.earlier.push(span);
    else parts[span.from < (parts.next[0] ?? span).from + 60 ? 'next' : 'later'].push(span);
  }
  return parts;
}

const EMPTY = 'Nothing booked';

const spanRows = (day, spans) => spans.map((span) => ({ kind: 'span', key: day.date + span.id, span }));

function todayRows(day, now, withEarlier) {
  const { earlier, on, next, later } = partsOfToday(day.spans, now);
  const section = (title, spans) =>
    spans.length ? [{ kind: 'heading', key: title, title, count: spans.length }, ...spanRows(day, spans)] : [];
  const coming = [...section('On now', on), ...section('Next', next), ...section('Later today', later)];
  const quiet = {
    kind: 'heading',
    key: day.date,
    date: day.date,
    note: earlier.length ? 'Nothing more' : EMPTY,
  };
  return [
    ...(earlier.length ? [{ kind: 'earlier', key: 'earlier', count: earlier.length }] : []),
    ...spanRows(day, withEarlier ? earlier : []),
    ...(coming.length ? [] : [quiet]),
    ...spanRows(day, day.closed),
    ...coming,
  ];
}

/** The rows of the list view. Days in a row that are empty, or not known, share one heading. */
export function listRows(days, { today, now, withEarlier }) {
  const rows = [];
  for (const day of days) {
    const { date, state, spans, closed } = day;
    const heading = { kind: 'heading', key: date, date };
    if (state === 'known' && date === today) {
      rows.push(...todayRows(day, now, withEarlier));
    } else if (state === 'known' && spans.length + closed.length === 0 && rows.at(-1)?.note === EMPTY) {
      rows.at(-1).lastDate = date;
    } else if (state === 'known') {
      const count = spans.filter((span) => span.start.date === date).length;
      rows.push({ ...heading, count, note: spans.length ? '' : EMPTY }, ...spanRows(day, [...closed, ...spans]));
    } else if (rows.at(-1)?.state === state && spans.length === 0) {
      rows.at(-2).lastDate = date;
    } else {
      rows.push(heading, { kind: 'unknown', key: `${date}?`, state }, ...spanRows(day, spans));
    }
  }
  return rows;
}
