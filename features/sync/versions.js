// Settling a queued edit that met a newer copy.
import { REQUEST_FIELDS, changedFields, statusAfterEdit } from '#rules/request';
import { edit } from '../requests/requestWrites.js';

/** What these edits changed, together. A time brings its other end, or half of each side's could be kept. */
function fieldsOf(edits) {
  const mine = Object.assign({}, ...edits.map((item) => item.args.fields));
  const { starts_at, ends_at } = edits[0].base;
  return mine.starts_at || mine.ends_at ? { starts_at, ends_at, ...mine } : mine;
}

/** Each field that either side changed: its value in `theirs`, and in `mine`. My status is the one that keeping mine leads to. */
export function differencesOf(edits, newer) {
  const mine = fieldsOf(edits);
  const shown = ['status', ...REQUEST_FIELDS, 'assignee_id'];
  const theirs = changedFields(edits[0].base, Object.fromEntries(shown.map((field) => [field, newer[field]])));
  const kept = { ...edits[0].base, ...mine, status: statusAfterEdit(newer, mine) };
  return shown
    .filter((field) => field in mine || field in theirs || (field === 'status' && kept.status !== newer.status))
    .map((field) => ({ field, theirs: newer[field], mine: kept[field], byThem: field in theirs, byMe: field in mine }));
}

/** Writes the edits' fields over the newer copy, as one edit. It is queued before they go, so that a crash loses nothing. */
export async function keepMine(outbox, edits, newer) {
  const write = edit(newer, fieldsOf(edits));
  const item = write && (await outbox.add(write));
  await outbox.discard(edits[0].id);
  return item;
}
