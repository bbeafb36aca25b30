/** Lets the screen draw and answer taps before the work goes on. */
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
