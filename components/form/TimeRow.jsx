import { isTime } from '#rules/time';
import { formatTime } from '@/utils/format';
import { ClockRow } from './ClockRow';

/** An 'HH:mm' time, or '' for none. */
export function TimeRow({ value, ...props }) {
  const shown = isTime(value) ? formatTime(value) : '';
  return <ClockRow mode="time" icon="time-outline" value={value} shown={shown} suggested="12:00" {...props} />;
}
