import { isDate, todayAt } from '#rules/time';
import { deviceZone, formatDate } from '@/utils/format';
import { ClockRow } from './ClockRow';

/** A 'YYYY-MM-DD' date. In a browser the value can be empty or half typed, so check it before use. */
export function DateRow({ value, ...props }) {
  const shown = isDate(value) ? formatDate(value) : '';
  const suggested = value || todayAt(deviceZone());
  return <ClockRow mode="date" icon="calendar-outline" value={value} shown={shown} suggested={suggested} {...props} />;
}
