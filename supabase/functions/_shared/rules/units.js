// Amounts are stored metric and unrounded, and rounded only to be shown.

const UNITS = {
  metric: { weight: { label: 'kg', size: 1 }, volume: { label: 'm³', size: 1 } },
  imperial: { weight: { label: 'lb', size: 0.45359237 }, volume: { label: 'yd³', size: 0.764554857984 } },
};

export const UNIT_SYSTEMS = Object.keys(UNITS);

export const unitLabel = (measure, units) => UNITS[units][measure].label;
export const toMetric = (amount, measure, units) => amount * UNITS[units][measure].size;

/** Twelve digits drop the noise of converting there and back, and keep all that anyone types. */
export const fromMetric = (amount, measure, units) => Number((amount / UNITS[units][measure].size).toPrecision(12));

/** An amount typed in these units comes back as typed. One typed in the others is cut to two decimals. */
export function shownAmount(amount, measure, units) {
  const exact = fromMetric(amount, measure, units);
  return Number(exact.toFixed(4)) === exact ? exact : Number(exact.toFixed(2)) || exact;
}

/**
 * Reads a number as people type it: 4500, 4,500, 4 500, 7.5, 7,5 or 1.234,5. A lone mark before three
 * digits could be either, and is read as the typist's own locale would. Gives NaN for anything else.
 */
export function parseAmount(text, decimalMark = '.') {
  const typed = text.trim();
  const plain = /^(\d+|\d*[.,]\d+|\d+[.,])$/.test(typed);
  const grouped = /^([1-9]\d{0,2}([\s.,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed);
  if (grouped && !(plain && grouped[2] === decimalMark)) {
    return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  }
  return plain ? Number(typed.replace(',', '.')) : NaN;
}
