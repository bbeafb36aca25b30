// Where everything on the hour grid goes, in points.
import { DAY_MINUTES, timeOf } from '#rules/time';
import { SHORTEST_DRAWN_MINUTES, clustersOf, mostTracksOf } from '../dayLayout';
import { GAP } from './frames';

export const HOUR_HEIGHT = 100;
export const READABLE_WIDTH = 56;
const COMFORTABLE_WIDTH = 76;
const FOLD_WIDTH = 50;
const FOLD_MINUTES = 60;
const SLOT_MINUTES = 30;

export const yOf = (minutes) => (minutes / 60) * HOUR_HEIGHT;
export const minutesAt = (y) => (y / HOUR_HEIGHT) * 60;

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
