import { useState } from 'react';
import { minutesOf, toSite } from '#rules/time';
import { useProject } from '@/store/project';
import { offHoursOf } from '../dayLayout';
import { HOUR_HEIGHT, minutesAt } from './gridLayout';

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

function leftOf({ day, at }, columns, room) {
  const ofDay = columns.filter((column) => column.date === day.date);
  const holding = (test) => ofDay.find((column) => column.spans.some((span) => span.start.time === at && test(span)));
  const column = holding((span) => span.request?.unsent) ?? holding(() => true) ?? ofDay[0];
  return column.left + column.width <= room ? 0 : column.left;
}

/**
 * Where a grid opens for its `focus`: at the time that the address names, else at now during today's work, else at
 * the day's first booking. It is worked out once for each focus, so that others' changes never move the grid.
 */
export function useOpening(focus, columns, window, content) {
  const project = useProject();
  const key = [focus.day.date, focus.day.state === 'loading', focus.at, window.guessed].join();
  const within = (wanted, side) => Math.max(0, Math.min(wanted, content[side] - window[side]));
  const place = () => ({
    key,
    point: {
      x: within(leftOf(focus, columns, window.width), 'width'),
      y: within(Math.floor(topMinutesOf(focus, project, minutesAt(window.height)) / 60) * HOUR_HEIGHT - 12, 'height'),
    },
  });

  const [opening, setOpening] = useState(place);
  if (opening.key !== key) setOpening(place());
  return opening.point;
}
