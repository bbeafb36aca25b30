// Dates and times, as spreadsheets store them and as people type them.
import { DAY_MINUTES, addDays, isDate, isoOf, timeOf, toSite } from '#rules/time';
import { plain } from './words.js';

/** Spreadsheets count their days from this one. */
export const SERIAL_ZERO = '1899-12-30';
const LAST_SERIAL = 2_958_465;
const NOON = 12 * 60;
const MONTHS = 'january february march april may june july august september october november december'.split(' ');

const INSTANT = /^(20\d\d-\d\d-\d\d)[t ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(?: ?(z|utc)|([+-]\d\d):?(\d\d)?)$/;
const WEEKDAY = /\(?\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b[.,)]*/g;
const CLOCK = /^(\d{1,2}?)(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?\.?|hours|uhr)?$/;
const NAMED_TIMES = { noon: '12:00', '12 noon': '12:00', midday: '12:00', midnight: '00:00' };

const monthNamed = (word) => MONTHS.findIndex((month) => month.startsWith(word)) + 1;

/** Each way to write a date, and its parts. A `pair` is a day and a month in an order that is not known yet. */
const DATE_FORMS = [
  [/^(\d{4})[-/. ] ?(\d\d?)[-/. ] ?(\d\d?)(?![\d:])/, (year, month, day) => ({ year, month, day })],
  [/^(20\d\d)(\d\d)(\d\d)(?!\d)/, (year, month, day) => ({ year, month, day })],
  [/^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?![\d:])/, (a, _, b, year) => ({ year, pair: [+a, +b] })],
  [
    /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:of )?([a-z]{3,9})\.?(?:[-/, ]*(20\d\d|\d\d)(?![\d:]| ?[ap]m))?/,
    (day, month, year) => ({ year, month: monthNamed(month), day }),
  ],
  [
    /^([a-z]{3,9})[-/. ]*(\d\d?)(?!\d)(?:st|nd|rd|th)?(?:[-/, ]+(20\d\d|\d\d)(?![\d:]| ?[ap]m))?/,
    (month, day, year) => ({ year, month: monthNamed(month), day }),
  ],
  [/^(\d\d?)\/(\d\d?)(?![\d:/])/, (a, b) => ({ pair: [+a, +b] })],
];
// In a column of times, 7-9 and 7.10 are not dates.
const SHORT_DATE = [/^(\d\d?)[-.](\d\d?)\.?$/, (a, b) => ({ pair: [+a, +b] })];

function readClock(text) {
  const [, hours, minutes = '0', half] = CLOCK.exec(NAMED_TIMES[text] ?? text) ?? [];
  if (!hours || minutes > 59 || (half === 'a' && hours > 12) || hours * 60 + +minutes > DAY_MINUTES) return null;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : +hours;
  return { minutes: hour * 60 + +minutes, half, open: !half && !hours.startsWith('0') && hour <= 12 };
}

/** "7:30", "7am", "1300", or a range such as "7-9am". */
function readTimes(text) {
  const clocks = text.split(/ ?(?:[-–—]|\bto\b|\buntil\b) ?/).map(readClock);
  if (clocks.length > 2 || clocks.includes(null)) return null;
  const [start, end] = clocks;
  if (start.open && end?.half) {
    // The end's AM or PM serves both: the start is the last such time before it.
    const length = (end.minutes - start.minutes + DAY_MINUTES) % NOON || NOON;
    return { time: timeOf(end.minutes - length + DAY_MINUTES), until: timeOf(end.minutes) };
  }
  return {
    time: timeOf(start.minutes),
    ...(end && { until: timeOf(end.minutes) }),
    ...(start.open && start.minutes < 5 * 60 && { maybeAfternoon: true }),
  };
}

function partsOf(date) {
  const [year, month, day] = date.split('-');
  return { year, month, day };
}

function readSerial(serial) {
  if (!(serial >= 0 && serial <= LAST_SERIAL)) return null;
  const minutes = Math.round(serial * DAY_MINUTES);
  // A sum of times that passes midnight is stored as one day and some hours.
  if (serial < 2) return { time: timeOf(minutes) };
  const day = partsOf(addDays(SERIAL_ZERO, Math.floor(minutes / DAY_MINUTES)));
  return minutes % DAY_MINUTES ? { day, time: timeOf(minutes) } : { day };
}

/**
 * What a cell says of when: any of a `day` (for dateOf), a `time` and the time that it lasts `until`.
 * Gives null if any of it cannot be read.
 */
export function readMoment(cell, zone, { ofDates = false } = {}) {
  if (cell.dated) {
    const moment = readSerial(cell.number);
    return moment && cell.text.includes(':') ? { time: '00:00', ...moment } : moment;
  }
  const text = plain(cell.text).replace(WEEKDAY, '').trim();
  if (/^(\d{5}([.,]\d+)?|0[.,](\d|\d{3,}|[27]5))$/.test(text)) return readSerial(Number(text.replace(',', '.')));

  const [, date, clock, utc, hours, minutes = '00'] = INSTANT.exec(text) ?? [];
  // With a space and no seconds, 07:00-08:00 is a range and not an offset.
  if (date && !/ \d\d:\d\d-/.test(text)) {
    const ms = Date.parse(`${date}T${clock}:00${utc ? 'Z' : `${hours}:${minutes}`}`);
    if (Number.isNaN(ms) || !isDate(date)) return null;
    const site = toSite(ms, zone);
    return { day: partsOf(site.date), time: site.time, instant: isoOf(ms) };
  }

  for (const [form, toParts] of ofDates ? [...DATE_FORMS, SHORT_DATE] : DATE_FORMS) {
    const match = form.exec(text);
    const day = match && toParts(...match.slice(1));
    if (!day || day.month === 0) continue;
    const rest = text.slice(match[0].length).replace(/^[ ,.@t–-]*(at |from )?/, '');
    const times = rest ? readTimes(rest) : {};
    return times && { day, ...times };
  }
  return ofDates ? null : readTimes(text.replace(/^(\d{3,4})\.0$/, '$1'));
}

/** A moment's day as 'YYYY-MM-DD', or null if the calendar has no such day from 2000 to 2099. */
export function dateOf(parts, { dateOrder, year: usualYear }) {
  const { pair, year = usualYear } = parts;
  const [day, month] = pair ? (dateOrder === 'dayFirst' ? pair : [pair[1], pair[0]]) : [parts.day, parts.month];
  const date = [String(year).padStart(4, '20'), ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  return isDate(date) ? date : null;
}

/** 'dayFirst' or 'monthFirst' where a file's days settle it or it makes no difference; otherwise undefined. */
export function dateOrderOf(days) {
  const pairs = days.flatMap(({ pair }) => (pair && pair[0] !== pair[1] && Math.min(...pair) <= 12 ? [pair] : []));
  const [dayFirst, monthFirst] = [0, 1].map((side) => pairs.some((pair) => pair[side] > 12));
  if (pairs.length > 0 && dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** "1:30", "90 min", "1.5 h" or "1h 30m" in minutes. A bare number counts `unit` minutes. NaN for anything else. */
export function readDuration(cell, unit) {
  if (cell.dated) return Math.round(cell.number * DAY_MINUTES);
  const text = plain(cell.text).replace(',', '.');
  if (/^\d*\.?\d+$/.test(text)) return Math.round((cell.number ?? text) * unit);
  const [whole, hours = 0, minutes = 0] =
    /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(?:(\d*\.?\d+) ?h(?:ou)?r?s?\.?)? ?(?:(\d+) ?(?:m|mins?\.?|minutes?)?)?$/.exec(text) ??
    [];
  return whole ? Math.round(hours * 60 + +minutes) : NaN;
}
