/** A ref for the view that is dragged on. A phone needs none: there the gesture itself stops scrolls and taps. */
export const useDragSurface = () => undefined;
