// Measures and finds placed blocks on any grid, whether of hours or of a week's rows.

export const GUTTER = 48;
export const GAP = 2;
export const CLEAR_OF_BOOK_BUTTON = 88;
/** So much of a block must be in view for it to count as shown. */
const GLIMPSE = 40;

/** The part of a grid of this size that scrolls sideways. */
export const windowOf = (size) => ({ ...size, width: size.width - GUTTER });

export function contentOf(columns) {
  const { left, top, width, height } = columns.at(-1);
  return { width: left + width, height: top + height + CLEAR_OF_BOOK_BUTTON };
}

/** A frame in a column, as measured from the corner of the whole grid. */
export const onGrid = (column, frame) => ({ ...frame, left: column.left + frame.left, top: column.top + frame.top });

/** How far to scroll sideways to show a frame. */
export const leftShowing = ({ left, width }, room) => (left + width <= room ? 0 : left);

function isUnder(column, { x, y }) {
  const inside = (value, start, length) => value >= start && value <= start + length;
  return ({ frame }) =>
    inside(x - column.left, frame.left, frame.width) && inside(y - column.top, frame.top, frame.height);
}

export const blockAt = (column, point) => column.blocks.find(isUnder(column, point));
export const foldAt = (column, point) => column.folds.find(isUnder(column, point));

/** The booking nearest to a `view` of the grid, with its column, when that view shows none. */
export function nearestToView(columns, view) {
  const gap = (start, length, from, room) =>
    Math.max(0, from + GLIMPSE - (start + length), start + GLIMPSE - (from + room));
  let nearest;
  for (const column of columns) {
    for (const block of column.blocks.filter(({ span }) => span.request)) {
      const { left, top, width, height } = onGrid(column, block.frame);
      const distance = gap(left, width, view.x, view.width) + gap(top, height, view.y, view.height);
      if (distance === 0) return undefined;
      if (!nearest || distance < nearest.distance) nearest = { column, block, distance };
    }
  }
  return nearest;
}
