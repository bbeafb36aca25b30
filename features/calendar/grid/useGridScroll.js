import { createRef, useLayoutEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { GUTTER } from './frames';

const NATIVE = Platform.OS !== 'web';

function createScroll() {
  const views = { x: createRef(), y: createRef() };
  const offset = { x: 0, y: 0 };
  const window = { width: 0, height: 0 };
  const content = { width: 0, height: 0 };
  const sideways = new Animated.Value(0);

  function to(wanted) {
    for (const [axis, side] of [
      ['x', 'width'],
      ['y', 'height'],
    ]) {
      const next = Math.max(0, Math.min(wanted[axis], content[side] - window[side]));
      if (next === offset[axis]) continue;
      offset[axis] = next;
      views[axis].current.scrollTo({ [axis]: next, animated: false });
      // iOS sends no scroll event for the offset that a view is made with.
      if (NATIVE && axis === 'x') sideways.setValue(next);
    }
  }
  const note = (axis) => (event) => {
    offset[axis] = event.nativeEvent.contentOffset[axis];
  };

  return {
    offset,
    window,
    content,
    namesShift: Animated.multiply(sideways, -1),
    to,
    by: ({ x, y }) => (x || y) && to({ x: offset.x + x, y: offset.y + y }),
    onLayout({ nativeEvent: { layout } }) {
      // A screen that lies under another has no size.
      if (layout.width) Object.assign(window, { width: layout.width - GUTTER, height: layout.height });
    },
    down: { ref: views.y, scrollEventThrottle: 16, onScroll: note('y') },
    across: {
      ref: views.x,
      scrollEventThrottle: 16,
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: sideways } } }], {
        useNativeDriver: NATIVE,
        listener: note('x'),
      }),
    },
  };
}

/** Follows and steers a grid's two scroll views without drawing anything again. */
export function useGridScroll({ width, height }) {
  const [scroll] = useState(createScroll);
  useLayoutEffect(() => {
    Object.assign(scroll.content, { width, height });
  }, [scroll, width, height]);
  return scroll;
}
