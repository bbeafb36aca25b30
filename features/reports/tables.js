import { folded } from '#rules/text';
import { csvOf } from '@/utils/csv';
import { html } from '@/utils/html';
import { rounded } from './figures';
import { isWhole } from './periods';

/**
 * One description of a column serves the screen, the paper and the CSV file.
 * @typedef {object} Column
 * @property {string} label
 * @property {(row: object) => string|number|null} value What the file holds.
 * @property {(value: string|number|null) => string} [format] How people read it.
 * @property {string} [unit] Added to the file's heading, where `format` adds it to the cell.
 * @property {(row: object) => string} [detail] A second line, on the screen.
 */

export const cellText = ({ value, format }, row) => (format ? format(value(row)) : value(row));

const fileCell = (value) => (typeof value === 'number' ? rounded(value, 2) : value);

/** A table as shareFile takes it. */
export function csvFileOf(title, range, columns, rows) {
  const words = folded(title).match(/[a-z0-9]+/g) ?? [];
  const period = isWhole(range) ? 'whole-project' : `${range.first}-to-${range.last}`;
  return {
    name: `${[...words, period].join('-')}.csv`,
    mimeType: 'text/csv',
    content: csvOf([
      columns.map(({ label, unit }) => (unit ? `${label} (${unit})` : label)),
      ...rows.map((row) => columns.map(({ value }) => fileCell(value(row)))),
    ]),
  };
}

export const paperTableOf = (columns, rows) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }) => html`<th>${label}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (row) =>
        html`<tr>
          ${columns.map((column) => html`<td>${cellText(column, row)}</td>`)}
        </tr>`,
    )}
  </table>`;
