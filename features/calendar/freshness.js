import { DAY, HOUR, MINUTE } from '#rules/time';
import { countOf } from '@/utils/format';

// Long enough for an idle phone to miss one poll.
const STALE_AFTER_MS = 40_000;

function ageWords(age) {
  if (age < HOUR) return `${Math.max(1, Math.floor(age / MINUTE))} min`;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} h` : countOf(Math.floor(age / DAY), 'day');
}

/** How current the board is, in words, and whether it is too old to trust. */
export function freshnessOf({ syncedAt, now, online }) {
  if (!syncedAt) return { stale: true, words: 'Not updated yet' };
  if (now - syncedAt > STALE_AFTER_MS) return { stale: true, words: `Not updated for ${ageWords(now - syncedAt)}` };
  return online ? { stale: false, words: 'Updated just now' } : { stale: true, words: 'Not updating' };
}
