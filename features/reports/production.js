import { datesFrom, daysBetween } from '#rules/time';
import { fromMetric, unitLabel } from '#rules/units';
import { dateFormatter, formatShortDate } from '@/utils/format';
import { sumOf } from './figures';
import { monthOf } from './periods';

const MOST_DAILY_COLUMNS = 92;

const weekday = dateFormatter({ weekday: 'short' });
const numericDay = dateFormatter({ month: 'numeric', day: 'numeric' });
const shortMonth = dateFormatter({ month: 'short' });
const monthAndYear = dateFormatter({ month: 'long', year: 'numeric' });

const counted = (type, label) => ({ type, label, field: type, convert: (count) => count });

function weighed(type, name, field, measure, units) {
  return {
    type,
    label: `${name} (${unitLabel(measure, units)})`,
    field,
    convert: (sum) => fromMetric(sum, measure, units),
  };
}

/** What the production chart can show. Each of its `parts` is one type's share of a column. */
export const outputsIn = (units) => ({
  bookings: {
    label: 'Bookings',
    title: 'Bookings',
    parts: [counted('delivery', 'Deliveries'), counted('crane', 'Picks'), counted('concrete', 'Pours')],
  },
  concrete: {
    label: 'Concrete',
    title: `Concrete placed, ${unitLabel('volume', units)}`,
    parts: [weighed('concrete', 'Concrete', 'volume_m3', 'volume', units)],
  },
  weight: {
    label: 'Weight',
    title: `Weight lifted, ${unitLabel('weight', units)}`,
    parts: [weighed('crane', 'Weight', 'load_kg', 'weight', units)],
  },
});

export const plannedOf = (part, sums) => part.convert(sums[part.field] ?? 0);
export const doneOf = (part, sums) => part.convert(sums[`${part.field}_done`] ?? 0);

function daySpan(date) {
  return { first: date, last: date, name: formatShortDate(date), ticks: [weekday(date), numericDay(date)] };
}

function monthSpan(date, range) {
  const { first, last } = monthOf(date);
  return {
    first: first < range.first ? range.first : first,
    last: last > range.last ? range.last : last,
    name: monthAndYear(date),
    ticks: [shortMonth(date), date.slice(0, 4)],
  };
}

/** The chart's columns with their `sums`: each day from the first with work to the last or, for many days, each month. */
export function spansOf(days, range) {
  const byDate = new Map(days.map((day) => [day.day, day]));
  const dates = datesFrom(days[0].day, daysBetween(days[0].day, days.at(-1).day) + 1);
  const spans =
    dates.length <= MOST_DAILY_COLUMNS
      ? dates.map(daySpan)
      : dates.filter((date, index) => index === 0 || date.endsWith('-01')).map((date) => monthSpan(date, range));
  return spans.map((span) => ({
    ...span,
    sums: sumOf(
      datesFrom(span.first, daysBetween(span.first, span.last) + 1).flatMap((date) => byDate.get(date) ?? []),
    ),
  }));
}
