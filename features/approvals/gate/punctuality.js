import { minutesBetween } from '#rules/time';
import { formatMinutes } from '@/utils/format';

/** "20 min late", "5 min early" or "on time". */
export function punctuality(request, actualStart) {
  const minutes = Math.floor(minutesBetween(request.starts_at, actualStart));
  return minutes === 0 ? 'on time' : `${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'late' : 'early'}`;
}
