import { addDays } from '#rules/time';
import { dateFormatter } from '@/utils/format';

const monthStart = (date) => `${date.slice(0, 7)}-01`;
const lastDays = (count) => (today) => ({ first: addDays(today, 1 - count), last: today });

export const monthOf = (date) => ({
  first: monthStart(date),
  last: addDays(monthStart(addDays(monthStart(date), 31)), -1),
});

const EVERY_DAY = { first: '2000-01-01', last: '2099-12-31' };

/** Each preset's `rangeOn` takes the site's today. */
export const PERIODS = {
  today: { label: 'Today', rangeOn: lastDays(1) },
  week: { label: 'Last 7 days', rangeOn: lastDays(7) },
  thirtyDays: { label: 'Last 30 days', rangeOn: lastDays(30) },
  month: { label: 'This month', rangeOn: monthOf },
  lastMonth: { label: 'Last month', rangeOn: (today) => monthOf(addDays(monthStart(today), -1)) },
  year: {
    label: 'This year',
    rangeOn: (today) => ({ first: `${today.slice(0, 4)}-01-01`, last: `${today.slice(0, 4)}-12-31` }),
  },
  whole: { label: 'Whole project', rangeOn: () => EVERY_DAY },
};

export const isWhole = ({ first, last }) => first === EVERY_DAY.first && last === EVERY_DAY.last;

const formatMonthDay = dateFormatter({ month: 'short', day: 'numeric' });
const withYear = dateFormatter({ month: 'short', day: 'numeric', year: 'numeric' });

/** "Mar 1 – Mar 31, 2027". */
export function formatRange({ first, last }) {
  if (isWhole({ first, last })) return PERIODS.whole.label;
  if (first === last) return withYear(first);
  return `${(first.slice(0, 4) === last.slice(0, 4) ? formatMonthDay : withYear)(first)} – ${withYear(last)}`;
}
