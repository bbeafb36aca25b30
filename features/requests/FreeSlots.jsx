// SEAM
/** The next three times when all that `request` needs is free. `onPick` gets `{ starts_at, ends_at }`. */
export const FreeSlots = () => null;
