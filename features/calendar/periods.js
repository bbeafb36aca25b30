import dayjs from 'dayjs';
import { addDays, weekdayOf } from '#rules/time';
import { dateFormatter, formatDate, formatShortDate } from '@/utils/format';

export const VIEW_LABELS = { day: 'Day', week: 'Week', month: 'Month', list: 'List' };
export const LIST_DAYS = 14;

// Hermes cannot tell a locale's first day of the week.
const SUNDAY_FIRST = /^en$|-(US|CA|MX|BR|JP|KR|TW|HK|IL|IN|PH|ZA)\b/;
export const FIRST_WEEKDAY = SUNDAY_FIRST.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? 0 : 1;

export const formatMonth = dateFormatter({ month: 'long', year: 'numeric' });
export const formatFullDate = dateFormatter({ weekday: 'long', month: 'long', day: 'numeric' });
export const formatWeekdayLetter = dateFormatter({ weekday: 'narrow' });
const formatMonthDay = dateFormatter({ month: 'short', day: 'numeric' });

export const addMonths = (date, months) => dayjs(`${date}T12:00`).add(months, 'month').format('YYYY-MM-DD');

export function weekOf(date) {
  const first = addDays(date, -((weekdayOf(date) - FIRST_WEEKDAY + 7) % 7));
  return { first, last: addDays(first, 6) };
}

/** The first and last of the days that a view shows for a date. */
export function periodOf(view, date) {
  if (view === 'week') return weekOf(date);
  if (view !== 'month') return { first: date, last: view === 'list' ? addDays(date, LIST_DAYS - 1) : date };
  const first = `${date.slice(0, 8)}01`;
  return { first, last: addDays(addMonths(first, 1), -1) };
}

/** What Previous and Next move by. */
export const stepNameOf = (view) => (view === 'list' ? 'day' : view);

export const stepFrom = (view, date, steps) =>
  view === 'month' ? addMonths(date, steps) : addDays(date, steps * (view === 'week' ? 7 : 1));

export function titleOf(view, date, { brief }) {
  if (view === 'month') return formatMonth(date);
  if (view !== 'week') return (brief ? formatShortDate : formatDate)(date);
  const { first, last } = weekOf(date);
  return [first, last].map(formatMonthDay).join(brief ? '–' : ' – ');
}
