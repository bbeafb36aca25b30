import { closesSite } from '#rules/conflicts';
import { addDays, toSite } from '#rules/time';
import { formatDay, formatTime, formatTimeRange } from '@/utils/format';

/** "Crane 1", or "Whole site". */
export const whatIsClosed = (closure, site) =>
  closesSite(closure) ? 'Whole site' : site.nameOf(closure.gate_id ?? closure.equipment_id);

/** "Today, 1:00 – 5:00 PM" or "Fri, Dec 24 – Sun, Dec 26, all day". `nameDay` is for where "Today" would go stale. */
export function formatClosureSpan({ starts_at, ends_at }, zone, nameDay = (date) => formatDay(date, zone)) {
  const [start, end] = [toSite(starts_at, zone), toSite(ends_at, zone)];
  const lastDate = end.minutes === 0 ? addDays(end.date, -1) : end.date;
  if (start.minutes === 0 && end.minutes === 0) {
    return `${nameDay(start.date)}${lastDate > start.date ? ` – ${nameDay(lastDate)}` : ''}, all day`;
  }
  if (start.date === lastDate) return `${nameDay(start.date)}, ${formatTimeRange(start.time, end.time)}`;
  return `${nameDay(start.date)}, ${formatTime(start.time)} – ${nameDay(end.date)}, ${formatTime(end.time)}`;
}
