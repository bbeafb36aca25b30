import { csvOf } from '@/utils/csv';
import { momentText } from './wording';
import { joinBytes } from './zipFile';

const csvCell = (value) => (value?.date ? momentText(value) : value);

export const CSV = {
  start: (columns) => csvOf([columns.map(({ heading }) => heading)]),
  // Only a file's start has the byte order mark.
  rows: (rows) => csvOf(rows.map((values) => values.map(csvCell))).slice(1),
  end: () => '',
};

/** Turns records into a sheet's bytes as they come, so that the records need not be kept. */
export function sheetWriter({ name, columns }, format) {
  const encoder = new TextEncoder();
  const pieces = [encoder.encode(format.start(columns))];
  let count = 0;
  return {
    add(records) {
      const rows = records.map((record) => columns.map(({ read }) => read(record)));
      pieces.push(encoder.encode(format.rows(rows, count)));
      count += rows.length;
    },
    size: () => pieces.reduce((size, piece) => size + piece.length, 0),
    finish: () => ({
      name,
      count,
      bytes: joinBytes([...pieces.splice(0), encoder.encode(format.end(columns, count))]),
    }),
  };
}
