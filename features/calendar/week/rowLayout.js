// A week as a whiteboard has it: a row for each day, with its bookings in the order of their times.
import { formatShortDate } from '@/utils/format';
import { CLEAR_OF_BOOK_BUTTON, GAP, leftShowing, nearestToView, onGrid, windowOf } from '../grid/frames';

const CARD_WIDTH = 126;
const FOLD_WIDTH = 64;
const LOWEST_ROW = 66;
const HIGHEST_ROW = 100;
/** The rest of a day folds into one tile, so that a week of any size draws as quickly. */
export const MOST_CARDS = 24;

/** Rows are the grid's columns laid on their side. Past the last card there is always some row left to tap. */
export function placeRows(days, size) {
  const window = windowOf(size);
  const height = Math.min(HIGHEST_ROW, Math.max(LOWEST_ROW, Math.floor(window.height / days.length)));
  const frameAt = (place, width = CARD_WIDTH) => ({
    top: 2 * GAP,
    height: height - 3 * GAP,
    left: place * CARD_WIDTH + GAP,
    width: width - 2 * GAP,
  });
  const longest = Math.max(...days.map((day) => day.spans.length + day.closed.length));
  const width = Math.max(window.width, Math.min(longest, MOST_CARDS + 1) * CARD_WIDTH + FOLD_WIDTH);

  return days.map(({ date, state, spans, closed }, index) => {
    const inOrder = [...closed, ...spans].sort((a, b) => a.from - b.from);
    const rest = inOrder.length > MOST_CARDS + 1 ? inOrder.splice(MOST_CARDS) : [];
    const fold = rest[0] && { id: rest[0].id, from: rest[0].from, spans: rest, frame: frameAt(MOST_CARDS, FOLD_WIDTH) };
    return {
      ...{ id: date, kind: 'day', name: formatShortDate(date), date, state, spans, closed: [] },
      ...{ left: 0, top: index * height, width, height },
      blocks: inOrder.map((span, place) => ({ span, frame: frameAt(place) })),
      folds: fold ? [fold] : [],
    };
  });
}

/** On rows a point names a day and no time, so a drag keeps the time that it had. */
export const BY_DAY = {
  showsHours: false,
  columnAt: (rows, { y }) => rows.find((row) => y < row.top + row.height) ?? rows.at(-1),
  slotAt: () => undefined,
  minutesOver: () => 0,
  ghostOf: (held, { column }) => onGrid(column, held.frame),
};

/**
 * With the day of the `focus` in view, and its booking `at` that time if there is one.
 * Filters close the rows up to the left, and go no further down or up `from` where the grid is than they must.
 */
export function rowOpening({ day, at }, rows, window, from) {
  const showing = (row) => row.top + row.height + CLEAR_OF_BOOK_BUTTON - window.height;
  if (from) {
    const nearest = nearestToView(rows, { ...window, x: 0, y: from.y });
    return { x: 0, y: nearest ? showing(nearest.column) : from.y };
  }
  const row = rows.find(({ date }) => date === day.date);
  const card = row.blocks.findLast(({ span }) => span.start.time === at);
  return { x: card ? leftShowing(card.frame, window.width) : 0, y: showing(row) };
}
