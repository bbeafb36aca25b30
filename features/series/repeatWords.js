import { addDays } from '#rules/time';
import { countOf, dateFormatter, dotted } from '@/utils/format';

/** As a working week runs: Monday first. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

const A_SUNDAY = '2023-01-01';
const weekdayNamer = (weekday) => {
  const format = dateFormatter({ weekday });
  return (day) => format(addDays(A_SUNDAY, day));
};
export const shortWeekday = weekdayNamer('short');
export const longWeekday = weekdayNamer('long');

/** "Mon, Wed", "Weekdays" or "Every day". */
export function weekdayWords(weekdays) {
  const chosen = WEEK.filter((day) => weekdays.includes(day));
  if (chosen.length === WEEK.length) return 'Every day';
  return chosen.join() === '1,2,3,4,5' ? 'Weekdays' : chosen.map(shortWeekday).join(', ');
}

export const isBooked = (planned) => !planned.skipped && !planned.problem;
export const isClashing = (planned) => isBooked(planned) && planned.conflicts?.length > 0;

/** "4 bookings · 1 skipped". */
export function tallyWords(dates) {
  const booked = dates.filter(isBooked);
  const [skipped, unchecked] = [dates.length - booked.length, booked.filter((planned) => planned.unchecked).length];
  return dotted(
    countOf(booked.length, 'booking'),
    skipped > 0 && `${skipped} skipped`,
    unchecked > 0 && `${unchecked} not checked`,
  );
}
