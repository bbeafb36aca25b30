import { decimalMarkOf, metricAmount, readsTwoWays, splitAmount, unitIn } from './amounts.js';
import { isBlank, quoted } from './words.js';

const USUAL_UNITS = { weight: ['kg', 'lb'], volume: ['m3', 'yd3'] };

/**
 * Settles a file's units and decimal mark from the `cells` of each measure that will be kept.
 * Gives a function that reads one of those cells, in kg or m³.
 */
export function amountReader({ headingOf, ask }, cells) {
  const amounts = new Map();
  for (const [measure, choices] of Object.entries(USUAL_UNITS)) {
    const headed = unitIn(headingOf(measure), measure);
    for (const cell of cells[measure]) {
      const amount = isBlank(cell) ? null : splitAmount(cell, measure);
      if (!amount) continue;
      const about = { sample: cell.text };
      const unit = amount.unit ?? headed ?? ask(`${measure}Unit`, choices, about);
      amounts.set(cell, { ...amount, unit: unit === 'ton' ? ask('ton', ['shortTon', 'tonne'], about) : unit });
    }
  }

  const all = [...amounts.values()];
  const unclear = all.find((amount) => amount.unit && readsTwoWays(amount));
  const decimalMark = decimalMarkOf(all) ?? (unclear && ask('decimalMark', ['.', ','], { sample: unclear.digits }));

  return function readAmount(cell, measure, report) {
    if (isBlank(cell)) return null;
    const amount = amounts.has(cell) ? metricAmount(amounts.get(cell), decimalMark) : NaN;
    if (Number.isNaN(amount)) return report.problem(`The ${measure} ${quoted(cell)} is not a number in a known unit.`);
    // A sheet's formulas leave 0 where nothing was entered.
    return amount || null;
  };
}
