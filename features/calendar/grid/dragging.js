import { resourcesOf } from '#rules/conflicts';
import { DAY_MINUTES, MINUTE, addDays, daysBetween, fromSite, isoOf, minutesBetween, msOf, timeOf } from '#rules/time';

const SNAP_MINUTES = 15;
const EDGE = 44;
const FASTEST_POINTS_PER_MS = 0.7;

/** A block goes to any day, but only to a lane of its own kind that its request does not use already. */
export const mayEnter = (request, origin, column) =>
  column.id === origin.id || (column.kind === origin.kind && !resourcesOf(request).includes(column.id));

function laneChange(request, origin, column) {
  if (column.id === origin.id) return {};
  if (column.kind === 'gate') return { gate_id: column.id };
  if (column.kind !== 'equipment') return {};
  return { equipment_ids: request.equipment_ids.map((id) => (id === origin.id ? column.id : id)) };
}

/**
 * Where a span lands when it is dragged from its `origin` into a `column`, and down by so many minutes.
 * `from` and `to` are on that column's clock. There is no `slot` at a time that the clocks skip.
 */
export function landingOf({ request, start }, origin, column, draggedMinutes, zone) {
  const length = minutesBetween(request.starts_at, request.ends_at);
  const was = start.minutes + daysBetween(origin.date, start.date) * DAY_MINUTES;
  const snap = (minutes) => Math.round(minutes / SNAP_MINUTES) * SNAP_MINUTES;
  // Only a block that came in from the night before may start above the top of its day.
  const earliest = was < 0 ? snap(SNAP_MINUTES - length) : 0;
  const from =
    Math.abs(draggedMinutes) < SNAP_MINUTES / 2
      ? was
      : Math.min(Math.max(snap(was + draggedMinutes), earliest), DAY_MINUTES - SNAP_MINUTES);

  const sameTime = from === was && column.date === origin.date;
  const date = addDays(column.date, Math.floor(from / DAY_MINUTES));
  const starts_at = sameTime ? isoOf(request.starts_at) : fromSite(date, timeOf(from), zone);
  const slot = starts_at && {
    starts_at,
    ends_at: isoOf(msOf(starts_at) + Math.round(length * MINUTE)),
    ...laneChange(request, origin, column),
  };
  return { column, from, to: from + length, slot, moved: !sameTime || column.id !== origin.id };
}

/** How fast to scroll, in points a millisecond, for a pointer that was dragged from `began` towards an edge. */
export function edgeSpeed(position, began, length) {
  const depth = (distance) => Math.min(1, Math.max(0, (EDGE - distance) / EDGE));
  if (Math.abs(position - began) < EDGE / 3) return 0;
  return FASTEST_POINTS_PER_MS * (position > began ? depth(length - position) : -depth(position));
}
