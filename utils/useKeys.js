/** How the key for shortcuts is written here. Null on a phone, whose app gets no key presses. */
export const COMMAND_KEY = null;

export function useKeys() {}
