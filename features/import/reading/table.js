// Finds the table in a sheet: its headings, and which of the rows under them are data.
import { Refusal } from '#rules/failures';
import { MOST_ROWS } from '#rules/importRows';
import { withoutUnit } from './amounts.js';
import { matchColumns } from './columns.js';
import { readMoment } from './moments.js';
import { ROWS_READ } from './openFile.js';
import { isBlank, keyOf, plain } from './words.js';

const HEADER_WITHIN = 50;
const MOST_COLUMNS = 200;
const TOTALS =
  /^((grand|sub|day|daily|week|weekly|month|monthly)[ -]?)?(totals?|sum|count)( (for|of) .*| (deliveries|bookings|requests|picks|pours|loads|rows|items|weight|volume|people|members|gates|equipment|features))?[ :=(]*\d*\)?$/;
const FORMAT_HINT = /^(|hhmm|yyyymmdd|(mmdd|ddmm)(yy)+|ampm|24h|min|minutes|h|hrs|hours|required|optional)$/;

const textsOf = ({ cells }) => Array.from(cells.slice(0, MOST_COLUMNS), (cell) => cell?.text ?? '');
const widthOf = ({ cells }) => cells.reduce((width, cell, index) => (cell ? index + 1 : width), 0);

/** The row that names the most fields, as `{ index, named }`. */
export function findHeader(kind, { rows }) {
  let best = { index: 0, named: 0 };
  rows.slice(0, HEADER_WITHIN).forEach((row, index) => {
    const texts = textsOf(row);
    const named = Object.keys(matchColumns(kind, texts)).length;
    // A title such as "Gates" names a field too, and gives way to the headings under it.
    const afterTitle = named === 1 && best.alone && (texts.filter(Boolean).length > 1 || /name/i.test(texts.join()));
    if (named > best.named || afterTitle) best = { index, named, alone: texts.filter(Boolean).length === 1 };
  });
  return best;
}

/** Where no heading is known, the table most likely starts at the first of the fullest rows. */
export function firstFullRow({ rows }) {
  const counts = rows.slice(0, HEADER_WITHIN).map(({ cells }) => cells.filter(Boolean).length);
  return counts.indexOf(Math.max(...counts));
}

function holdsOnlyUnits({ cells }) {
  const filled = cells.filter((cell) => !isBlank(cell));
  return filled.every(({ text }) => keyOf(text) && FORMAT_HINT.test(keyOf(withoutUnit(text))));
}

/** A company may be called Total, so a row with a date or an address is never a sum. */
function isTotals({ cells }) {
  const [first, ...rest] = cells.filter(Boolean);
  const isDay = (cell) => !/^\d+([.,]\d+)?$/.test(cell.text) && readMoment(cell, 'UTC')?.day;
  return TOTALS.test(plain(first.text)) && !rest.some((cell) => cell.text.includes('@') || isDay(cell));
}

/** The headings, the data rows and the numbers of the rows passed over, for a table that starts at this index. */
export function tableAt(kind, sheet, index, { headed = true } = {}) {
  const tooLong = new Refusal(413, 'file_too_long', { most: MOST_ROWS });
  if (sheet.rows.length >= ROWS_READ) throw tooLong;
  const top = sheet.rows[index];
  const below = sheet.rows.slice(headed ? index + 1 : index);
  const width = Math.max(widthOf(top), ...below.map(widthOf));
  if (width > MOST_COLUMNS) throw new Refusal(413, 'file_too_wide', { most: MOST_COLUMNS });

  const names = headed ? textsOf(top) : [];
  const units = kind === 'requests' && below[0] && holdsOnlyUnits(below[0]) ? textsOf(below.shift()) : [];
  const headings = Array.from({ length: width }, (_, at) => (names[at] ?? '') + (units[at] ? ` (${units[at]})` : ''));

  const repeatsHeader = ({ cells }) => headed && names.every((name, at) => name === (cells[at]?.text ?? ''));
  const isRule = ({ cells }) => cells.every((cell) => !cell || /^([-–—=_*]+|```\w*)$/.test(cell.text));
  const [rows, passedOver] = [[], []];
  for (const row of below) {
    if (repeatsHeader(row) || isRule(row) || isTotals(row)) passedOver.push(row.number);
    else rows.push({ ...row, overflows: sheet.separated && widthOf(row) > top.cells.length });
  }
  if (rows.length > MOST_ROWS) throw tooLong;
  if (rows.length === 0) throw new Refusal(422, 'file_without_rows');
  return { headings, rows, passedOver };
}
