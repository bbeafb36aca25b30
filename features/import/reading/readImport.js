import { checkRow } from '#rules/importRows';
import { splitAmount } from './amounts.js';
import { COLUMNS, GUIDE_SHEET, matchColumns } from './columns.js';
import { ROW_READERS } from './rowReaders.js';
import { findHeader, firstFullRow, tableAt } from './table.js';
import { isBlank } from './words.js';

const ROWS_PER_TURN = 100;
const OVERFLOW = 'This row has more cells than there are headings. Put quotes around text that holds the separator.';

function chooseSheet(kind, sheets, ask) {
  const own = sheets.length > 1 ? sheets.filter(({ name }) => name !== GUIDE_SHEET) : sheets;
  const found = own.map((sheet) => ({ sheet, ...findHeader(kind, sheet) }));
  // Any page of notes may hold one such word as Date.
  const headed = found.filter(({ named }) => named >= (kind === 'requests' ? 2 : 1));
  const filled = headed.filter(({ sheet, index }) => index < sheet.rows.length - 1);
  const likely = [filled, headed, found].find((some) => some.length > 0);

  const names = likely.map(({ sheet }) => sheet.name);
  const chosen = likely[names.length > 1 ? names.indexOf(ask('sheet', names)) : 0];
  return chosen && { ...chosen, known: headed.includes(chosen) };
}

function chooseTable(kind, sheets, ask) {
  const { sheet, index, known } = chooseSheet(kind, sheets, ask) ?? {};
  if (!sheet) return undefined;
  if (known) return tableAt(kind, sheet, index);

  const first = firstFullRow(sheet);
  const { number, cells } = sheet.rows[first];
  const headed = ask('headed', [true, false], { row: number, sample: cells.find(Boolean).text });
  return headed === undefined ? undefined : tableAt(kind, sheet, headed ? first : 0, { headed });
}

/** A column headed Load holds either what is lifted or how much it weighs, and only its cells tell which. */
function usualMatches(kind, { headings, rows }) {
  const matched = matchColumns(kind, headings);
  const { load_description: load, ...others } = matched;
  const loads = rows.map(({ cells }) => cells[load]).filter((cell) => !isBlank(cell));
  const weights = loads.filter((cell) => splitAmount(cell, 'weight'));
  return weights.length > loads.length / 2 && !('weight' in matched) ? { ...others, weight: load } : matched;
}

function readRow(kind, readRecord, { number: row, overflows }, record) {
  const [problems, marks] = [[], []];
  const report = { problem: (text) => void problems.push(text), mark: (text) => void marks.push(text) };
  const typed = readRecord(record, report);
  const unread = overflows ? OVERFLOW : problems.join(' ');
  const { fields, reason } = unread ? { reason: unread } : checkRow(kind, typed);
  return fields
    ? { row, fields, marks }
    : { row, reason, name: (typed.title || typed.name || typed.email)?.slice(0, 120) };
}

/**
 * Settles how an opened file is to be read. `answers` holds the admin's answer to each question by its id, and under
 * `columns` the matches that they changed. While a question has no `answer`, readRows finds no rows.
 *
 * @param {import('./openFile.js').Sheet[]} sheets
 * @returns {{
 *   questions: { id: string, choices: any[], answer?: any }[],
 *   columns?: { heading: string, sample?: string }[],
 *   matched?: Record<string, ?number>,
 *   passedOver?: number[],
 *   rowCount: number,
 *   rowAt?: (index: number) => object,
 * }}
 */
export function readImport(kind, sheets, zone, answers = {}) {
  const questions = [];
  function ask(id, choices, about) {
    const answer = choices.find((choice) => choice === answers[id]);
    if (!questions.some((asked) => asked.id === id)) questions.push({ id, choices, answer, ...about });
    return answer;
  }

  const table = chooseTable(kind, sheets, ask);
  if (!table) return { questions, rowCount: 0 };
  const { headings, rows, passedOver } = table;
  const matched = { ...usualMatches(kind, table), ...answers.columns };
  const places = Object.entries(matched);
  const file = {
    zone,
    ask,
    records: rows.map(({ cells }) => Object.fromEntries(places.map(([field, index]) => [field, cells[index]]))),
    has: (field) => matched[field] != null,
    headingOf: (field) => headings[matched[field]] ?? '',
    askForColumn: (field) => questions.push({ id: 'column', field, choices: headings }),
  };
  for (const [field, { required }] of Object.entries(COLUMNS[kind])) {
    if (required && !file.has(field)) file.askForColumn(field);
  }

  const readRecord = ROW_READERS[kind](file);
  const settled = questions.every(({ answer }) => answer !== undefined);
  const sampleOf = (index) => rows.find(({ cells }) => cells[index])?.cells[index].text;
  return {
    questions,
    columns: headings.map((heading, index) => ({ heading, sample: sampleOf(index) })),
    matched,
    passedOver,
    rowCount: settled ? rows.length : 0,
    rowAt: (index) => readRow(kind, readRecord, rows[index], file.records[index]),
  };
}

/**
 * Reads every row of what readImport gave. It waits for `pause` now and then, so that a screen keeps answering.
 *
 * @returns {Promise<{
 *   rows: { row: number, fields: object, marks: string[] }[],
 *   errors: { row: number, reason: string, name?: string }[],
 * }>}
 */
export async function readRows({ rowCount, rowAt }, pause) {
  const read = [];
  for (let index = 0; index < rowCount; index += 1) {
    if (index % ROWS_PER_TURN === 0) await pause?.();
    read.push(rowAt(index));
  }
  return { rows: read.filter(({ fields }) => fields), errors: read.filter(({ reason }) => reason) };
}
