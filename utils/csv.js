// Without this mark Excel reads the file in the computer's own code page, and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';

function cellOf(value) {
  if (typeof value !== 'string') return value ?? '';
  // A spreadsheet would run text that starts like a formula.
  const text = /^\s*[=+\-@]/.test(value) ? `'${value}` : value;
  return `"${text.replaceAll('"', '""')}"`;
}

/** Rows of text and numbers as a CSV file's content. */
export const csvOf = (rows) => BYTE_ORDER_MARK + rows.map((row) => `${row.map(cellOf).join()}\r\n`).join('');
