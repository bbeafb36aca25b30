import { useEffect, useRef } from 'react';

/** Keeps a browser from scrolling under a held block, or taking its drop for a click. Escape puts the block back. */
export function useDragSurface(drag) {
  const surface = useRef(null);
  useEffect(() => {
    const listening = new AbortController();
    const on = (target, name, listener) =>
      target.addEventListener(name, listener, { capture: true, passive: false, signal: listening.signal });

    for (const name of ['touchmove', 'contextmenu']) {
      on(surface.current, name, (event) => drag.isHolding() && event.cancelable && event.preventDefault());
    }
    // A click from the keyboard has no count.
    on(surface.current, 'click', (event) => event.detail > 0 && drag.hasTravelled() && event.stopPropagation());
    on(window, 'keydown', (event) => {
      if (!drag.isHolding()) return;
      event.stopPropagation();
      if (event.key === 'Escape') drag.cancel();
    });
    return () => listening.abort();
  }, [drag]);
  return surface;
}
