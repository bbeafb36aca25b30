// Dates, times and amounts in the device's locale. Site dates and times are formatted as UTC, so that
// the device's own zone never enters.
import { daysBetween, toSite, todayAt } from '#rules/time';
import { shownAmount, unitLabel } from '#rules/units';

/** Intl is slow to set up and to call, and screens ask for the same few values again and again. */
function formatter(options, instantOf, space = ' ') {
  let intl;
  const known = new Map();
  return (value) => {
    intl ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    if (!known.has(value)) known.set(value, intl.format(Date.parse(instantOf(value))).replace(/\s/g, space));
    return known.get(value);
  };
}

/** Makes a function that formats a 'YYYY-MM-DD' date with these Intl options. */
export const dateFormatter = (options) => formatter(options, (date) => date);
// A no-break space, so that a line never ends between a time and its AM.
const timeFormatter = (options) => formatter(options, (time) => `2000-01-01T${time}:00Z`, '\u00a0');

/** 'HH:mm' as "9:30 AM" or "09:30". */
export const formatTime = timeFormatter({ hour: 'numeric', minute: '2-digit' });
const THIRTEEN = (13).toLocaleString();
export const usesTwelveHours = () => !formatTime('13:00').includes(THIRTEEN);

const bareHour = timeFormatter({ hour: 'numeric' });
export const formatHour = (time) => (usesTwelveHours() ? bareHour(time) : formatTime(time));

const DAY_PERIOD = /\s?[ap]\.?\s?m\.?$/i;

/** "9:30", for where the hours beside it already say which half of the day it is. */
export const formatShortTime = (time) => formatTime(time).replace(DAY_PERIOD, '');

/** "10:00 – 11:00 AM". */
export function formatTimeRange(start, end) {
  const sameHalf = start < end && start < '12:00' === end < '12:00';
  return `${sameHalf ? formatShortTime(start) : formatTime(start)}\u00a0– ${formatTime(end)}`;
}

const thisYear = dateFormatter({ weekday: 'short', month: 'long', day: 'numeric' });
const otherYear = dateFormatter({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' });
const brief = dateFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
const isThisYear = (date) => Number(date.slice(0, 4)) === new Date().getFullYear();

/** "Tue, March 16", with the year when it is not this one. */
export const formatDate = (date) => (isThisYear(date) ? thisYear : otherYear)(date);
export const formatShortDate = (date) => (isThisYear(date) ? brief : otherYear)(date);

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(date, zone) {
  return ['Yesterday', 'Today', 'Tomorrow'][daysBetween(todayAt(zone), date) + 1] ?? formatShortDate(date);
}

/** "10:00 – 11:00 AM", saying so when the end is on the next day. */
export function formatHours(startsAt, endsAt, zone) {
  const [start, end] = [toSite(startsAt, zone), toSite(endsAt, zone)];
  return formatTimeRange(start.time, end.time) + (end.date > start.date && end.minutes > 0 ? ' next day' : '');
}

/** "Today, 10:00 – 11:00 AM". */
export const formatSpan = (startsAt, endsAt, zone) =>
  `${formatDay(toSite(startsAt, zone).date, zone)}, ${formatHours(startsAt, endsAt, zone)}`;

/** When something happened: its time, and its day unless that is today. */
export function formatMoment(instant, zone) {
  const { date, time } = toSite(instant, zone);
  return date === todayAt(zone) ? formatTime(time) : `${formatDay(date, zone)}, ${formatTime(time)}`;
}

/** "45 min", "2 h", "1 h 30 min". */
export function formatMinutes(minutes) {
  const whole = Math.round(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

/** A stored weight or volume in the project's units: "4,500 lb". */
export const formatAmount = (amount, measure, units) =>
  `${shownAmount(amount, measure, units).toLocaleString(undefined, { maximumFractionDigits: 6 })} ${unitLabel(measure, units)}`;

export const decimalMark = () => ((1.5).toLocaleString().includes(',') ? ',' : '.');

/** "1 gate", "3 gates". */
export const countOf = (count, one, many = `${one}s`) => `${count.toLocaleString()} ${count === 1 ? one : many}`;

/** "Gate A, Crane 1 and Hoist". */
export const listOf = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

/** The parts that exist, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "America/New_York" as "New York". */
export const zoneCity = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
