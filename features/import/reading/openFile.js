import { Refusal } from '#rules/failures';
import { MOST_ROWS } from '#rules/importRows';
import { loadJsZip, loadXlsx } from '../../../utils/fileLibraries.js';
import { csvRows } from './csvRows.js';
import { unpackedSize } from './unpackedSize.js';

/**
 * @typedef {object} Cell
 * @property {string} text What the spreadsheet shows.
 * @property {number} [number] Its value, where it is stored as a number.
 * @property {boolean} [dated] That number is a date or a time, in days since 1900.
 *
 * @typedef {{ name: string, rows: { number: number, cells: Cell[] }[], separated?: boolean }} Sheet
 */

const MEGABYTE = 1024 * 1024;
export const LARGEST_FILE_MB = 10;
const LARGEST_UNPACKED_MB = 100;
const QUICKLY_READ = 4 * MEGABYTE;

/** A sheet is read no further than this many filled rows, which leaves room for titles and totals. */
export const ROWS_READ = MOST_ROWS * 2;

const ZIP_MARK = [0x50, 0x4b, 3, 4];
// Both old workbooks and those with a password start so.
const COMPOUND_MARK = [0xd0, 0xcf, 0x11, 0xe0];
const DAYS_FROM_1900_TO_1904 = 1462;

export function checkFileSize(bytes) {
  if (bytes > LARGEST_FILE_MB * MEGABYTE) throw new Refusal(413, 'file_too_large', { megabytes: LARGEST_FILE_MB });
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Refusal(422, 'file_encoding', {}, error);
  }
}

function textSheets(bytes) {
  const text = decode(bytes);
  if (text.includes('\0')) throw new Refusal(422, 'file_encoding');
  return [{ name: 'CSV', separated: true, rows: csvRows(text, ROWS_READ) }];
}

function rowsOf(book, name, { SSF }) {
  const shift = book.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  function cellOf({ t: type, v: value, w: shown, z: format = 'General' }) {
    // General would show a long number with an exponent.
    const text = String(type === 'n' && format === 'General' ? value : (shown ?? value ?? '')).trim();
    if (type !== 'n') return text ? { text } : undefined;
    const dated = SSF.is_date(format);
    return { text, dated, number: dated && value >= 2 ? value + shift : value };
  }

  const { '!data': data = [], '!merges': merges = [] } = book.Sheets[name] ?? {};
  const filled = [];
  data.forEach((stored, index) => {
    const cells = stored?.map((cell) => cell && cellOf(cell));
    if (cells?.some(Boolean)) filled[index] = { number: index + 1, cells };
  });
  // A date that is merged down the day's rows belongs to each of them.
  for (const { s: first, e: last } of merges) {
    filled.slice(first.r + 1, last.r + 1).forEach((row) => (row.cells[first.c] = filled[first.r]?.cells[first.c]));
  }
  return filled.filter(Boolean);
}

async function workbookSheets(bytes, zipped, [XLSX, JSZip]) {
  const most = LARGEST_UNPACKED_MB * MEGABYTE;
  const size = zipped ? await unpackedSize(bytes, most, JSZip) : bytes.length;
  if (size > most) throw new Refusal(413, 'file_unpacks_too_large', { megabytes: LARGEST_UNPACKED_MB });

  function read(options) {
    const book = XLSX.read(bytes, { type: 'array', dense: true, cellNF: true, cellHTML: false, ...options });
    const shown = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
    return shown.map((name) => ({ name, rows: rowsOf(book, name, XLSX) }));
  }
  if (size <= QUICKLY_READ) return read();

  // The top of a sheet is enough to tell that it is too long.
  const tops = read({ sheetRows: ROWS_READ * 2 });
  const short = tops.filter(({ rows }) => rows.length < ROWS_READ).map(({ name }) => name);
  if (short.length === 0) return tops;
  return read({ sheets: short }).map((sheet, index) => (short.includes(sheet.name) ? sheet : tops[index]));
}

async function sheetsOf(bytes) {
  const startsWith = (mark) => mark.every((byte, index) => bytes[index] === byte);
  if (!startsWith(ZIP_MARK) && !startsWith(COMPOUND_MARK)) return textSheets(bytes);

  const libraries = await Promise.all([loadXlsx(), loadJsZip()]);
  return workbookSheets(bytes, startsWith(ZIP_MARK), libraries).catch((error) => {
    if (error instanceof Refusal) throw error;
    // Neither library gives its errors a code.
    throw new Refusal(422, /password|encrypt/i.test(error.message) ? 'file_locked' : 'file_broken', {}, error);
  });
}

/**
 * The sheets of a workbook or a CSV file that hold anything. It goes by the bytes, since names can be wrong.
 * @returns {Promise<Sheet[]>}
 */
export async function openFile(bytes) {
  checkFileSize(bytes.length);
  const sheets = (await sheetsOf(bytes)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new Refusal(422, 'file_empty');
  return sheets;
}
