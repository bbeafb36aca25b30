// Makes the files that people import, and opens the ones that they export.
import JSZip from 'jszip';
import { read, utils, write } from 'xlsx';
import { addDays, timeOf } from '#rules/time';

/** An xlsx file with a sheet of rows for each name. `change` may alter the workbook before it is written. */
export function workbookOf(sheets, { change, bookType = 'xlsx' } = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  change?.(book);
  return Buffer.from(write(book, { type: 'array', bookType, compression: true }));
}

/** A log of `count` different deliveries to the gates of newSite, with its headings. */
export function deliveryLog(count, firstDate = '2031-06-02') {
  const rows = Array.from({ length: count }, (_, index) => {
    const start = 6 * 60 + (index % 20) * 30;
    const when = [addDays(firstDate, Math.floor(index / 20)), timeOf(start), timeOf(start + 30)];
    return ['Delivery', `Drywall lot ${index}`, ...when, index % 2 ? 'Gate B' : 'Gate A', 'Hoist', 'Birch Supply'];
  });
  return [['Type', 'Title', 'Date', 'Start', 'End', 'Gate', 'Equipment', 'Company'], ...rows];
}

/** A workbook, and `rowsOf(name)` for a sheet's rows by their headings. */
export function openWorkbook(bytes) {
  const book = read(bytes, { type: 'array' });
  return { book, rowsOf: (name, options) => utils.sheet_to_json(book.Sheets[name], options) };
}

/** A zip, and `rowsOf(path)` for the rows of a CSV file in it. */
export async function openZip(bytes) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  async function rowsOf(path) {
    const book = read(await zip.file(path).async('uint8array'), { type: 'array', raw: true });
    return utils.sheet_to_json(book.Sheets.Sheet1);
  }
  return { zip, rowsOf };
}

/** Presses a button of the import screen in a browser, and answers its picker with this file. */
export async function chooseFile(page, name, content, button = /^Choose a(nother)? file$/) {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await opening).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
