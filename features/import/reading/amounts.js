// Weights and volumes, with their unit in the cell or in the heading.
import { parseAmount, toMetric } from '#rules/units';
import { plain } from './words.js';

/** A `ton` has no size of its own: the admin is asked which ton is meant. */
const UNITS = {
  kg: { measure: 'weight', system: 'metric', times: 1, written: /\b(kgs?|kilos?|kilograms?)\b/ },
  tonne: { measure: 'weight', system: 'metric', times: 1000, written: /\b(tonnes?|mt|metric tons?)\b/ },
  lb: { measure: 'weight', system: 'imperial', times: 1, written: /\b(lbs?|pounds?)\b|#/ },
  kip: { measure: 'weight', system: 'imperial', times: 1000, written: /\bkips?\b/ },
  shortTon: { measure: 'weight', system: 'imperial', times: 2000, written: /\b(short|us) tons?\b/ },
  ton: { measure: 'weight', written: /\b(t|tons?)\b/ },
  m3: { measure: 'volume', system: 'metric', times: 1, written: /\b(m3|cbm|cu ?m|cubic met(er|re)s?)\b/ },
  yd3: { measure: 'volume', system: 'imperial', times: 1, written: /\b(cy|(cu ?|cubic )?(yds?|yards?)3?|yardage)\b/ },
};

const withoutMarks = (text) => plain(text).replace(/[.^]/g, '').replaceAll('_', ' ');

/** The unit of this measure that a heading names, if any. */
export function unitIn(text, measure) {
  const words = withoutMarks(text);
  return Object.keys(UNITS).find((unit) => UNITS[unit].measure === measure && UNITS[unit].written.test(words));
}

/** A heading without the unit that it names. */
export const withoutUnit = (text) =>
  Object.values(UNITS).reduce((rest, { written }) => rest.replace(written, ''), withoutMarks(text));

/** Parts a cell into its `value` or its typed `digits`, and its `unit` if it names one. Null if it is no amount. */
export function splitAmount(cell, measure) {
  if (cell.dated) return null;
  if (cell.number !== undefined)
    return { value: cell.number, unit: unitIn(cell.text.replace(/^[\d.,]+/, ''), measure) };
  const [, digits, rest] = /^([\d.,' ]*\d(?:e[+-]?\d+)?)\.? ?(.*)$/.exec(plain(cell.text).replaceAll('’', "'")) ?? [];
  if (!digits) return null;
  const unit = unitIn(rest, measure);
  if (rest && (!unit || withoutUnit(rest))) return null;
  return digits.includes('e') ? { value: Number(digits.replace(',', '.')), unit } : { digits, unit };
}

/** Whether 4,500 or 1.250 could be read two ways. Where pounds and yards are used, the point is the decimal mark. */
export const readsTwoWays = ({ digits = '', unit }) =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && UNITS[unit]?.system !== 'imperial';

/** The decimal mark that a file's other amounts show, or undefined if they show none or both. */
export function decimalMarkOf(amounts) {
  const marks = new Set();
  for (const { digits = '' } of amounts) {
    const value = parseAmount(digits, '.');
    if (value !== parseAmount(digits, ',')) continue;
    const [last, before] = (digits.match(/[.,]/g) ?? []).reverse();
    if (last) marks.add(last === before ? { '.': ',', ',': '.' }[last] : last);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** The amount in kg or m³, or NaN. */
export function metricAmount({ value, digits, unit }, decimalMark = '.') {
  const { measure, system, times } = UNITS[unit];
  return toMetric((value ?? parseAmount(digits, decimalMark)) * times, measure, system);
}
