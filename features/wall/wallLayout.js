// The wall board is laid out in units, of which a 16:9 screen of any size is 1440 across.
import { DAY_MINUTES } from '#rules/time';
import { clustersOf, mostTracksOf } from '@/features/calendar/dayLayout';

export const NAME_WIDTH = 156;
export const HOUR_WIDTH = 150;
export const ROW_PADDING = 8;
const SHORTEST_MINUTES = 45;
const LONE_TRACK_HEIGHT = 84;
const TRACK_HEIGHT = 62;

/** Points to a unit. On a phone it stops shrinking where the text would pass below 12. */
export const unitFor = ({ width, height }) => Math.max(2 / 3, Math.min(width / 1440, height / 810));

const hourOf = (minutes) => Math.floor(minutes / 60) * 60;

/** The hours to show first, which follow the clock through the day, and then any later ones that hold something. */
export function windowsOf(spans, { minutes, workStart, hours }) {
  const length = hours * 60;
  const windowAt = (wanted) => {
    const from = Math.max(0, Math.min(hourOf(wanted), DAY_MINUTES - length));
    return { from, to: from + length };
  };
  const first = spans.length ? Math.min(...spans.map((span) => span.from)) : workStart;
  const last = Math.max(minutes + 60, ...spans.map((span) => span.to));
  const opening = Math.min(first, Math.max(workStart, minutes - 60));
  const windows = [windowAt(Math.max(opening, Math.min(minutes - 60, last + 59 - length)))];
  for (const { from } of [...spans].sort((a, b) => a.from - b.from)) {
    if (from >= windows.at(-1).to) windows.push(windowAt(from));
  }
  return windows;
}

const clipped = (spans, { from, to }) =>
  spans
    .filter((span) => span.from < to && Math.max(span.to, span.from + 1) > from)
    .map((span) => ({ ...span, from: Math.max(span.from, from), to: Math.min(span.to, to) }));

/** A lane is one row, or several when more overlaps in it than a page can hold. */
function rowsOf(lane, window, height) {
  // The stub of an earlier booking would be drawn over what follows it, and look like a clash.
  const isStub = (span) => span.from < window.from && span.to < window.from + SHORTEST_MINUTES;
  const readable = lane.spans.filter((span) => !isStub(span));
  const clusters = clustersOf(clipped(readable, window), SHORTEST_MINUTES, window.to);
  const perRow = Math.max(1, Math.floor((height - ROW_PADDING) / TRACK_HEIGHT));
  const most = mostTracksOf(clusters);

  return Array.from({ length: Math.ceil(most / perRow) }, (_, part) => {
    const tracksHere = (tracks) => Math.min(perRow, tracks - part * perRow);
    const blocks = clusters.flatMap(({ spans, tracks }) =>
      spans
        .filter((span) => Math.floor(span.track / perRow) === part)
        .map((span) => ({ ...span, track: span.track % perRow, tracks: tracksHere(tracks) })),
    );
    const needed = ROW_PADDING + Math.max(LONE_TRACK_HEIGHT, tracksHere(most) * TRACK_HEIGHT);
    const closed = clipped(lane.closed, window);
    return { key: `${lane.id}.${part}`, name: lane.name, blocks, closed, height: Math.min(needed, height) };
  });
}

/** Every lane in the first window, and the busy ones in the later windows, on pages of this height. */
export function pagesOf(lanes, windows, height) {
  const pages = [];
  for (const window of windows) {
    const later = window !== windows[0];
    const shown = later ? lanes.filter((lane) => clipped([...lane.spans, ...lane.closed], window).length > 0) : lanes;
    for (const row of shown.flatMap((lane) => rowsOf(lane, window, height))) {
      if (pages.at(-1)?.window !== window || pages.at(-1).used + row.height > height) {
        pages.push({ window, later, rows: [], used: 0 });
      }
      pages.at(-1).rows.push(row);
      pages.at(-1).used += row.height;
    }
  }
  return pages.map(({ used, rows, ...page }) => {
    const stretch = Math.min(height / used, 1.6);
    return { ...page, rows: rows.map((row) => ({ ...row, height: row.height * stretch })) };
  });
}
