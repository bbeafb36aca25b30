import { resourcesOf } from '../_shared/rules/conflicts.js';
import { msOf, overlaps } from '../_shared/rules/time.js';

/** For each row that conflicts with others of the same file, the number of one of them. */
export function clashesWithin(rows) {
  const spans = rows.map(({ row, fields }) => ({
    row,
    fields,
    from: msOf(fields.starts_at),
    to: msOf(fields.ends_at),
  }));
  const clashes = {};
  const lastToEnd = new Map();
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    for (const resource of resourcesOf(span.fields)) {
      const other = lastToEnd.get(resource);
      if (other && overlaps(span.from, span.to, other.from, other.to)) {
        clashes[span.row] ??= other.row;
        clashes[other.row] ??= span.row;
      }
      if (!other || span.to > other.to) lastToEnd.set(resource, span);
    }
  }
  return clashes;
}
