// Where everything on the hour grid goes, in points.
import { DAY_MINUTES, timeOf } from '#rules/time';
import { SHORTEST_DRAWN_MINUTES, clustersOf, mostTracksOf } from '../dayLayout';

export const GUTTER = 48;
export const HOUR_HEIGHT = 100;
export const READABLE_WIDTH = 56;
const COMFORTABLE_WIDTH = 76;
const FOLD_WIDTH = 50;
const FOLD_MINUTES = 60;
const SLOT_MINUTES = 30;
export const GAP = 2;
export const CLEAR_OF_BOOK_BUTTON = 88;
/** So much of a block must be in view for it to count as shown. */
const GLIMPSE = 40;

export const yOf = (minutes) => (minutes / 60) * HOUR_HEIGHT;
export const minutesAt = (y) => (y / HOUR_HEIGHT) * 60;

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

const frameOf = ({ from, to }, left, right) => ({
  top: yOf(from) + GAP / 2,
  height: yOf(to - from) - GAP,
  left: left + GAP,
  width: right - left - GAP,
});

const meet = (one, other) => one.from < other.to && other.from < one.to;

/** One "+3" for each hour or so in which some spans have no room. */
function foldsOf(spans) {
  const folds = [];
  for (const span of spans) {
    const open = folds.at(-1);
    if (open && span.from < Math.min(open.to, open.from + FOLD_MINUTES)) {
      open.spans.push(span);
      open.to = Math.max(open.to, span.to);
    } else {
      folds.push({ id: span.id, from: span.from, to: Math.max(span.to, open?.to ?? 0), spans: [span] });
      if (open) open.to = Math.min(open.to, span.from);
    }
  }
  return folds;
}

function placeCluster({ spans, tracks }, room) {
  const fits = tracks === 1 || tracks * READABLE_WIDTH <= room;
  const kept = fits ? tracks : Math.max(1, Math.floor((room - FOLD_WIDTH) / READABLE_WIDTH));
  const trackWidth = (fits ? room : room - FOLD_WIDTH) / kept;
  const shown = spans.filter((span) => span.track < kept);
  const folds = foldsOf(spans.filter((span) => span.track >= kept));

  // A block spreads to the right for as far as nothing is in its way.
  function rightOf(span) {
    let next = kept;
    for (const other of shown)
      if (other.track > span.track && other.track < next && meet(span, other)) next = other.track;
    return next < kept || folds.some((fold) => meet(span, fold)) ? next * trackWidth : room;
  }
  return {
    blocks: shown.map((span) => ({ span, frame: frameOf(span, span.track * trackWidth, rightOf(span)) })),
    folds: folds.map((fold) => ({ ...fold, frame: frameOf(fold, room - FOLD_WIDTH, room) })),
  };
}

/**
 * Gives each column its frame, `blocks` and `folds`. A column grows from `narrowest` to `widest` with
 * the bookings that overlap in it, and all share any `room` that is left. With `squeeze` they never outgrow it.
 */
export function placeColumns(columns, { room, narrowest, widest, squeeze }) {
  const clusters = columns.map((column) => clustersOf(column.spans));
  const needs = clusters.map((each) => Math.min(widest, Math.max(narrowest, mostTracksOf(each) * COMFORTABLE_WIDTH)));
  const needed = needs.reduce((sum, need) => sum + need, 0);
  const least = narrowest * columns.length;

  function widthFor(need) {
    if (needed <= room) return need + (room - needed) / columns.length;
    return squeeze ? narrowest + ((need - narrowest) * (room - least)) / (needed - least) : need;
  }

  let right = 0;
  return columns.map((column, index) => {
    const [left, width] = [right, widthFor(needs[index])];
    const placed = clusters[index].map((cluster) => placeCluster(cluster, width - GAP / 2));
    right += width;
    return {
      ...column,
      left,
      top: 0,
      width,
      height: yOf(DAY_MINUTES),
      blocks: placed.flatMap((cluster) => cluster.blocks),
      folds: placed.flatMap((cluster) => cluster.folds),
    };
  });
}

/** The column under a point, or the nearest one. */
export const columnAt = (columns, x) => columns.find((column) => x < column.left + column.width) ?? columns.at(-1);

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

/** The start of the half hour at this height, as 'HH:mm'. */
function slotAt(y) {
  const minutes = Math.min(Math.max(minutesAt(y), 0), DAY_MINUTES - 1);
  return timeOf(Math.floor(minutes / SLOT_MINUTES) * SLOT_MINUTES);
}

function ghostOf(_, { column, from, to }) {
  const start = Math.max(from, 0);
  const minutes = Math.max(Math.min(to, DAY_MINUTES) - start, SHORTEST_DRAWN_MINUTES);
  return { left: column.left + 9, top: yOf(start), width: column.width - 12, height: yOf(minutes) };
}

/** What a point means among columns of hours, and where a held block is drawn. */
export const BY_HOUR = {
  showsHours: true,
  columnAt: (columns, { x }) => columnAt(columns, x),
  slotAt,
  minutesOver: minutesAt,
  ghostOf,
};
