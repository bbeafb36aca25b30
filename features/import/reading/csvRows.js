// xlsx's own CSV reader splits a quoted cell that follows a space, and lets an open quote swallow
// the rows after it. Both would change an import in silence.
import { Refusal } from '#rules/failures';

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_SAMPLED = 60;

function closingQuote(text, from) {
  let at = text.indexOf('"', from);
  while (at >= 0 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

function* linesOf(text, separator) {
  const boundary = new RegExp(`[${separator}\\n]|\\r\\n?|$`, 'g');
  const boundaryFrom = (lastIndex) => Object.assign(boundary, { lastIndex }).exec(text);
  let line = { number: 1, texts: [] };

  for (let at = 0; at <= text.length;) {
    let end = boundaryFrom(at);
    let cell = text.slice(at, end.index);
    if (cell.trimStart().startsWith('"')) {
      const opened = text.indexOf('"', at) + 1;
      const closed = closingQuote(text, opened);
      const after = closed >= 0 && boundaryFrom(closed);
      if (after && !text.slice(closed + 1, after.index).trim()) {
        cell = text.slice(opened, closed).replaceAll('""', '"');
        end = after;
      } else if (closed < 0 || closed > end.index) line.openQuote = true;
    }
    line.texts.push(cell);
    at = end.index + (end[0].length || 1);
    if (end[0] !== separator) {
      yield line;
      line = { number: line.number + 1, texts: [] };
    }
  }
}

/** The separator that cuts the most lines into the same number of cells. */
function separatorOf(text) {
  const sample = text.slice(0, 64_000).trim();
  let best = { separator: ',', lines: 0, width: 1 };
  for (const separator of SEPARATORS) {
    const linesByWidth = {};
    for (const { number, texts } of linesOf(sample, separator)) {
      if (number > LINES_SAMPLED) break;
      const width = texts.length;
      const lines = (linesByWidth[width] = (linesByWidth[width] ?? 0) + 1);
      if (width > 1 && (lines - best.lines || width - best.width) > 0) best = { separator, lines, width };
    }
  }
  return best.separator;
}

/** Takes off the guards that keep a spreadsheet from reading text as a formula or a number. */
const unguarded = (text) => text.replace(/^'(?=\s*[=+\-@])/, '').replace(/^="([^"]*)"$/, '$1');

/** The rows that hold anything, numbered as a spreadsheet would show them. It stops after `most`. */
export function csvRows(text, most) {
  const [hint = '', named] = /^"?sep=([,;\t|])"?(?:\r\n?|\n)/i.exec(text) ?? [];
  const body = text.slice(hint.length);
  const rows = [];
  for (const { number, texts, openQuote } of linesOf(body, named ?? separatorOf(body))) {
    if (openQuote) throw new Refusal(422, 'file_open_quote', { row: number });
    if (!texts.some((cell) => cell.trim())) continue;
    const cells = texts.map((cell) => (cell.trim() ? { text: unguarded(cell.trim()) } : undefined));
    if (rows.push({ number, cells }) >= most) break;
  }
  return rows;
}
