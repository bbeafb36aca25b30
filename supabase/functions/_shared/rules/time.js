// Instants are UTC, as ISO strings or milliseconds. A site's dates are 'YYYY-MM-DD' and its times 'HH:mm'.
// Nothing here reads the device's zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_MINUTES = 24 * 60;

const clocks = new Map();
/** Intl is slow, and a calendar asks for the same quarter hours again and again. */
const READINGS_KEPT = 5000;

function clockOf(zone) {
  if (!clocks.has(zone)) {
    const numeric = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };
    const intl = new Intl.DateTimeFormat('en-US', { ...numeric, hour12: false, timeZone: zone });
    clocks.set(zone, { intl, readings: new Map() });
  }
  return clocks.get(zone);
}

export const msOf = (instant) => (typeof instant === 'number' ? instant : Date.parse(instant));
export const isoOf = (instant) => new Date(msOf(instant)).toISOString();

/** What the site's clocks show, as milliseconds that read the same in UTC. */
function wallMs(ms, zone) {
  const { intl, readings } = clockOf(zone);
  if (!readings.has(ms)) {
    if (readings.size === READINGS_KEPT) readings.clear();
    // format, because formatToParts has open faults on Hermes for iOS. Some engines call midnight 24.
    const [month, day, year, hour, minute] = intl.format(ms).match(/\d+/g).map(Number);
    readings.set(ms, Date.UTC(year, month - 1, day, hour % 24, minute));
  }
  return readings.get(ms);
}

export function isZone(zone) {
  try {
    return /^(UTC$|[A-Z][A-Za-z]+\/)/.test(zone) && Boolean(clockOf(zone));
  } catch {
    return false;
  }
}

export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export function isDate(text) {
  const ms = /^20\d\d-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(ms) && isoOf(ms).startsWith(text);
}

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The time of day at so many minutes after midnight; it wraps into the next day. */
export const timeOf = (minutes) => isoOf(minutes * MINUTE).slice(11, 16);

export const addDays = (date, days) => isoOf(Date.parse(date) + days * DAY).slice(0, 10);
export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY);
export const datesFrom = (first, count) => Array.from({ length: count }, (_, day) => addDays(first, day));

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** @returns {{ date: string, time: string, minutes: number }} */
export function toSite(instant, zone) {
  const wall = isoOf(wallMs(msOf(instant), zone));
  const time = wall.slice(11, 16);
  return { date: wall.slice(0, 10), time, minutes: minutesOf(time) };
}

export const todayAt = (zone, now = Date.now()) => toSite(now, zone).date;

/** The instants that a wall time would be under the offsets of the day before and the day after. */
function readingsOf(wall, zone) {
  return [wall - DAY, wall + DAY].map((near) => wall - (wallMs(near, zone) - near));
}

/** The instant of a site time: the first when the clocks show it twice, null when they skip it. */
export function fromSite(date, time, zone) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const real = readingsOf(wall, zone).filter((ms) => wallMs(ms, zone) === wall);
  return real.length ? isoOf(Math.min(...real)) : null;
}

/** Where the clocks skip midnight, the day starts at the moment that they jump. */
export function startOfDay(date, zone) {
  return fromSite(date, '00:00', zone) ?? isoOf(readingsOf(Date.parse(date), zone)[0]);
}

/** From the start of the first date up to, but not including, the day after the last. */
export function boundsOf(first, last, zone) {
  return { from: startOfDay(first, zone), to: startOfDay(addDays(last, 1), zone) };
}

/** Touching ends do not overlap. */
export const overlaps = (start, end, otherStart, otherEnd) =>
  msOf(start) < msOf(otherEnd) && msOf(otherStart) < msOf(end);

export const minutesBetween = (start, end) => (msOf(end) - msOf(start)) / MINUTE;
