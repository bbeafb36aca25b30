const HELD_AS = {
  request: ({ number }) => `Already here as #${number}.`,
  member: () => 'Already on the team.',
  invitation: () => 'Already invited.',
  item: () => 'Already on this site.',
  row: ({ number }) => `The same as row ${number}.`,
};

function conflictSentence({ count, number, title, reason }) {
  const first = number ? `#${number} ${title}` : `a closure (${reason})`;
  return `Conflicts with ${first}${count > 1 ? ` and ${count - 1} more` : ''}.`;
}

/**
 * Every row of the file as `{ row, verdict, notes, fields?, name? }`, under its verdict: `error`, `ready` or `skipped`.
 * It joins what the device read with what the server's check added.
 */
export function verdictsOf(reading, { errors, held, conflicts, clashes }) {
  const refused = new Map(errors.map(({ row, reason }) => [row, reason]));
  const lines = { error: [], ready: [], skipped: [] };
  const add = (verdict, line, notes) => lines[verdict].push({ ...line, verdict, notes: notes.filter(Boolean) });

  for (const { reason, ...line } of reading.errors) add('error', line, [reason]);
  for (const { marks, ...line } of reading.rows) {
    const { row } = line;
    if (refused.has(row)) add('error', line, [refused.get(row)]);
    else if (held[row]) add('skipped', line, [HELD_AS[held[row].as](held[row])]);
    else {
      const clash = clashes[row] && `Conflicts with row ${clashes[row]}.`;
      add('ready', line, [conflicts[row] && conflictSentence(conflicts[row]), clash, ...marks]);
    }
  }
  lines.error.sort((a, b) => a.row - b.row);
  return lines;
}
