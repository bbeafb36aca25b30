// In this order, because a "boom pump" is a pump and a "tower hoist" a hoist.
const TELLING_WORDS = {
  pump: /pump/i,
  hoist: /hoist|elevator|alimak/i,
  forklift: /fork|telehandler|lull/i,
  crane: /crane|tower|crawler|luff|\btc ?\d/i,
};

/** The kind of equipment that a name suggests, if any. */
export const kindNamedBy = (name) => Object.keys(TELLING_WORDS).find((kind) => TELLING_WORDS[kind].test(name));
