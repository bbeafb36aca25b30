/** Null where there is nothing to switch: on a phone or a tablet the board fills the screen by itself. */
export const toggleFullScreen = null;

export function leaveFullScreen() {}
