import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { isTalk } from './threadRows';

const NEAR_END = 48;
// So much of a row must be in view for it to count as seen.
const GLIMPSE = 56;
const LOOK_MS = 300;

function createScroller() {
  const nodes = new Map();
  const view = { top: 0, height: 0, content: 0 };
  const list = { current: null };

  /** A row's distance from the top of the content. */
  const placeOf = (key) =>
    new Promise((resolve) => {
      const [node, content] = [nodes.get(key), list.current?.getInnerViewRef()];
      const unknown = () => resolve(undefined);
      if (node && content) node.measureLayout(content, (_, y) => resolve(y), unknown);
      else unknown();
    });

  function scrollTo(y) {
    const top = Math.max(0, y);
    const move = () => list.current?.scrollTo({ y: top, animated: false });
    view.top = top;
    move();
    // Android scrolls before it mounts the same frame's new rows, and so can stop short of them.
    if (Platform.OS === 'android') requestAnimationFrame(move);
  }

  return {
    list,
    view,
    placeOf,
    scrollTo,
    toEnd: () => list.current?.scrollToEnd({ animated: false }),
    isAtEnd: () => view.top > 0 && view.top + view.height >= view.content - NEAR_END,
    rowRef: (key) => (node) => void (node ? nodes.set(key, node) : nodes.delete(key)),
  };
}

/** Marks as read what has stayed in view for a moment. Gives the function to call when the view moves. */
function useReading({ view, placeOf }, { rows, markRead }, onLooked) {
  const focused = useIsFocused();
  const lookSoon = useRef(() => {});

  useEffect(() => {
    if (!focused || !markRead) return undefined;
    let timer;
    async function look() {
      if (AppState.currentState === 'background') return;
      const said = rows.filter((row) => row.id && isTalk(row));
      const places = await Promise.all(said.map((row) => placeOf(row.key)));
      const seen = said.filter((_, index) => places[index] + GLIMPSE <= view.top + view.height).at(-1);
      if (seen) markRead(seen.id);
      onLooked(seen !== said.at(-1));
    }
    lookSoon.current = () => {
      clearTimeout(timer);
      timer = setTimeout(look, LOOK_MS);
    };
    lookSoon.current();
    const appState = AppState.addEventListener('change', lookSoon.current);
    return () => {
      lookSoon.current = () => {};
      clearTimeout(timer);
      appState.remove();
    };
  }, [focused, markRead, rows, view, placeOf, onLooked]);

  return () => lookSoon.current();
}

/** Opens a thread at its first unread, and from then on moves it only for someone who is at its end. */
export function useThreadScroll(thread) {
  const { rows, firstUnread } = thread;
  const [scroller] = useState(createScroller);
  const { view, placeOf, scrollTo, toEnd, isAtEnd } = scroller;
  const [moreBelow, setMoreBelow] = useState(false);
  const lookSoon = useReading(scroller, thread, setMoreBelow);
  const openedAt = useRef(null);
  const held = useRef(null);

  const unreadKey = firstUnread && rows.find((row) => row.id === firstUnread)?.key;
  useEffect(() => {
    if (!unreadKey || openedAt.current === unreadKey) return;
    openedAt.current = unreadKey;
    placeOf(unreadKey).then((y) => y + 2 * GLIMPSE > view.height && scrollTo(y - GLIMPSE));
  }, [unreadKey, view, placeOf, scrollTo]);

  const firstKey = rows[0]?.key;
  useEffect(() => {
    const { key, inView } = held.current ?? {};
    held.current = null;
    if (key) placeOf(key).then((y) => y !== undefined && scrollTo(y - inView));
  }, [firstKey, placeOf, scrollTo]);

  // Decided while rendering, before the new row has made the content longer.
  const lastKey = rows.at(-1)?.key;
  const [tail, setTail] = useState({ key: lastKey, show: thread.show });
  if (tail.key !== lastKey || tail.show !== thread.show) {
    const follow = Boolean(thread.markRead && tail.settled) && tail.show === thread.show && isAtEnd();
    setTail({ ...tail, key: lastKey, show: thread.show, follow });
  } else if (thread.markRead && !tail.settled) {
    setTail({ ...tail, settled: true });
  }
  useEffect(() => {
    if (tail.follow) requestAnimationFrame(toEnd);
  }, [tail, toEnd]);

  return {
    moreBelow,
    rowRef: scroller.rowRef,
    toEnd: () => requestAnimationFrame(toEnd),
    /** Call it before rows are added above the first, which then stays where it is. */
    async holdFirstRow() {
      held.current = { key: firstKey, inView: (await placeOf(firstKey)) - view.top };
    },
    listProps: {
      ref: scroller.list,
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        view.top = nativeEvent.contentOffset.y;
        lookSoon();
      },
      onContentSizeChange: (_, height) => (view.content = height),
      // The keyboard and a growing composer take room from the foot.
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height < view.height && isAtEnd()) toEnd();
        view.height = layout.height;
        lookSoon();
      },
    },
  };
}
