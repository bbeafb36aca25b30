import { minutesOf, toSite } from '#rules/time';
import { offHoursOf } from '../dayLayout';
import { leftShowing, nearestToView } from './frames';
import { HOUR_HEIGHT, minutesAt, yOf } from './gridLayout';

function topMinutesOf({ day, at }, project, shownMinutes) {
  if (at) return minutesOf(at) - 60;
  const now = toSite(Date.now(), project.time_zone);
  const first =
    (day.spans.find((span) => span.start.date === day.date) ?? day.spans[0])?.from ?? minutesOf(project.work_start);
  const last = Math.max(0, ...day.spans.map((span) => span.to));
  const isOff = offHoursOf(project).some(({ from, to }) => from <= now.minutes && now.minutes < to);
  if (now.date !== day.date || (isOff && (now.minutes < first || now.minutes > last))) return first;
  // Near the end of the day's bookings, more of what is past beats empty hours.
  const showingLast = Math.max(last, now.minutes + 60) + 60 - shownMinutes;
  return Math.min(now.minutes - 45, Math.max(first, showingLast));
}

function leftOf(at, ofDay, room) {
  const holding = (test) => ofDay.find((column) => column.spans.some((span) => span.start.time === at && test(span)));
  const column = holding((span) => span.request?.unsent) ?? holding(() => true) ?? ofDay[0];
  return leftShowing(column, room);
}

const justAboveHour = (minutes) => Math.floor(minutes / 60) * HOUR_HEIGHT - 12;

/**
 * At the time that the address names, else at now during today's work, else at the day's first booking.
 * Where that shows no booking, at the day's nearest. Filters go no further `from` where the grid is than they must.
 */
export function hourOpening(focus, columns, project, window, from) {
  const ofDay = columns.filter((column) => column.date === focus.day.date);
  const shownMinutes = minutesAt(window.height);
  const point = from ?? {
    x: leftOf(focus.at, ofDay, window.width),
    y: justAboveHour(topMinutesOf(focus, project, shownMinutes)),
  };
  const nearest = (from || !focus.at) && nearestToView(from ? columns : ofDay, { ...window, ...point });
  if (!nearest) return point;

  // The last of the morning's bookings brings those before it into view too.
  const { span } = nearest.block;
  const first = Math.min(...nearest.column.spans.map((each) => each.from));
  const top = yOf(span.from) < point.y ? Math.min(span.from, Math.max(first, span.to + 60 - shownMinutes)) : span.from;
  return { x: leftShowing(nearest.column, window.width), y: justAboveHour(top) };
}
