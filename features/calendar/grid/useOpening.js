import { useState } from 'react';
import { minutesOf, toSite } from '#rules/time';
import { useProject } from '@/store/project';
import { offHoursOf } from '../dayLayout';
import { HOUR_HEIGHT, minutesAt, nearestToView } from './gridLayout';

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

const columnsOf = (day, columns) => columns.filter((column) => column.date === day.date);
const leftShowing = (column, room) => (column.left + column.width <= room ? 0 : column.left);

function leftOf({ day, at }, columns, room) {
  const ofDay = columnsOf(day, columns);
  const holding = (test) => ofDay.find((column) => column.spans.some((span) => span.start.time === at && test(span)));
  const column = holding((span) => span.request?.unsent) ?? holding(() => true) ?? ofDay[0];
  return leftShowing(column, room);
}

const justAboveHour = (minutes) => Math.floor(minutes / 60) * HOUR_HEIGHT - 12;

function pointOf(focus, project, columns, window, among) {
  const x = leftOf(focus, columns, window.width);
  const y = justAboveHour(topMinutesOf(focus, project, minutesAt(window.height)));
  const nearest = !focus.at && nearestToView(among, { ...window, x, y });
  if (!nearest) return { x, y };
  return { x: leftShowing(nearest.column, window.width), y: justAboveHour(nearest.block.span.from) };
}

/**
 * Where a grid opens for its `focus`: at the time that the address names, else at now during today's work, else at
 * the day's first booking. Where that shows no booking it goes to the day's nearest, or after a change of filters to
 * the nearest of any day. It is worked out once for each focus, so that others' changes never move the grid.
 */
export function useOpening(focus, columns, window, content) {
  const project = useProject();
  const key = [focus.day.date, focus.day.state === 'loading', focus.at, window.guessed].join();
  const filters = JSON.stringify(focus.filters);
  const within = (wanted, side) => Math.max(0, Math.min(wanted, content[side] - window[side]));
  function place(among) {
    const { x, y } = pointOf(focus, project, columns, window, among);
    return { key, filters, point: { x: within(x, 'width'), y: within(y, 'height') } };
  }

  const [opening, setOpening] = useState(() => place(columnsOf(focus.day, columns)));
  if (opening.filters !== filters) setOpening(place(columns));
  else if (opening.key !== key) setOpening(place(columnsOf(focus.day, columns)));
  return opening.point;
}
