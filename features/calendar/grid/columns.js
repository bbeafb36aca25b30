import { formatShortDate } from '@/utils/format';
import { closedIdOf, lanesOf } from '../dayLayout';
import { GUTTER } from './frames';
import { placeColumns } from './gridLayout';

const NARROWEST_LANE = 104;
const NARROWEST_DAY = 114;
const WIDEST_DAY = 228;
const ALL_SEVEN_FROM = 7 * 140;
/** So much of the next lane always shows, to say that there is one. */
const PEEK = 60;

/** A whole day in one column. Only the site's closures lie across it: a gate's or a crane's takes a place like a booking. */
function dayColumn({ date, state, spans, closed }, today) {
  const isPartial = ({ closure }) => Boolean(closedIdOf(closure));
  return {
    id: date,
    kind: 'day',
    name: formatShortDate(date),
    current: date === today,
    date,
    state,
    spans: [...spans, ...closed.filter(isPartial)],
    closed: closed.filter((span) => !isPartial(span)),
  };
}

export function laneColumns(day, site, chosen, width) {
  const room = width - GUTTER;
  const lanes = lanesOf(day, site, chosen).map((lane) => ({ ...lane, date: day.date, state: day.state }));
  return placeColumns(lanes, { room, narrowest: NARROWEST_LANE, widest: Math.max(NARROWEST_LANE, room - PEEK) });
}

export function singleColumn(day, width) {
  const room = width - GUTTER;
  return placeColumns([dayColumn(day)], { room, narrowest: room, widest: room });
}

/** All seven days at once where each can be read, and otherwise as wide as they need, to scroll through. */
export function weekColumns(days, today, width) {
  const room = width - GUTTER;
  const limits = { room, narrowest: NARROWEST_DAY, widest: WIDEST_DAY, squeeze: room >= ALL_SEVEN_FROM };
  return placeColumns(
    days.map((day) => dayColumn(day, today)),
    limits,
  );
}
