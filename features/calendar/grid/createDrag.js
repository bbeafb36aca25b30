import { createStore } from 'zustand/vanilla';
import { edgeSpeed, landingOf, mayEnter } from './dragging';
import { blockAt } from './frames';

const STILL_WITHIN = 8;
const LONGEST_FRAME_MS = 50;

/**
 * One drag at a time over a whole grid. Points are measured from the corner of the part that scrolls.
 * What is held lives in `store`, which only the ghost reads, so no block draws again until the drop.
 * `grid()` gives the grid as it is now. Where a long press `takesTouch` from the views under it, one that moves
 * no block still scrolls or taps.
 */
export function createDrag(grid) {
  const store = createStore(() => ({ held: null, landing: null }));
  let began, anchor, pointer, frame, refused;
  let travelled = false;

  function onGrid({ x, y }) {
    const { offset } = grid().scroll;
    return { x: x + offset.x, y: y + offset.y };
  }

  function follow() {
    const { held, landing } = store.getState();
    const { columns, geometry, zone, onSnap } = grid();
    const point = onGrid(pointer);
    const under = geometry.columnAt(columns, point);
    const column = mayEnter(held.span.request, held.origin, under) ? under : (landing?.column ?? held.origin);
    const next = landingOf(held.span, held.origin, column, geometry.minutesOver(point.y - held.y), zone);
    if (next.from === landing?.from && column.id === landing.column.id) return;
    store.setState({ landing: next });
    onSnap();
  }

  function scrollAtEdges(before) {
    frame = requestAnimationFrame((now) => {
      const { scroll, geometry } = grid();
      const elapsed = Math.min(now - (before ?? now), LONGEST_FRAME_MS);
      scroll.by({
        x: geometry.showsHours ? elapsed * edgeSpeed(pointer.x, began.x, scroll.window.width) : 0,
        y: elapsed * edgeSpeed(pointer.y, began.y, scroll.window.height),
      });
      follow();
      scrollAtEdges(now);
    });
  }

  function cancel() {
    cancelAnimationFrame(frame);
    refused = null;
    if (store.getState().held) store.setState({ held: null, landing: null });
  }

  return {
    store,
    cancel,
    isHolding: () => Boolean(store.getState().held),
    /** Whether the last press turned into a drag, and so was no tap. */
    hasTravelled: () => travelled,
    press(point) {
      began = pointer = point;
      travelled = false;
    },
    lift() {
      if (store.getState().held) return;
      anchor = onGrid(began);
      const origin = grid().geometry.columnAt(grid().columns, anchor);
      const block = blockAt(origin, anchor);
      if (began.x < 0 || !block?.span.request) return;
      if (!grid().mayMove(block.span.request)) {
        refused = block.span.request;
        return;
      }
      store.setState({ held: { ...block, origin, y: anchor.y } });
      follow();
      scrollAtEdges();
    },
    move(point) {
      pointer = point;
      travelled ||= Math.hypot(point.x - began.x, point.y - began.y) > STILL_WITHIN;
      if (store.getState().held) follow();
      else if (grid().takesTouch) grid().scroll.to({ x: anchor.x - point.x, y: anchor.y - point.y });
      if (refused && travelled) {
        grid().onRefuse(refused);
        refused = null;
      }
    },
    drop() {
      const { held, landing } = store.getState();
      cancel();
      if (landing?.moved) grid().onDrop(held.span.request, landing.slot);
      else if (grid().takesTouch && !travelled && began.x >= 0) grid().onTap(anchor);
    },
  };
}
