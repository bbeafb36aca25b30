import { MENTION } from '#rules/comment';
import { isoOf } from '#rules/time';

export const isTalk = (entry) => entry.kind === 'commented' || entry.kind === 'photo_added';

const SHOWN = { all: () => true, comments: isTalk, history: (entry) => !isTalk(entry) };

/** The same before and after it syncs, because a comment or a photo takes the id of the operation that adds it. */
const keyOf = (entry) => entry.comment?.id ?? entry.details?.photo_id ?? String(entry.id);

const CHANGES = {
  edit_comment: ({ body }) => ({ body, edited: true }),
  delete_comment: () => ({ body: '', deleted: true }),
  acknowledge_comment({ acknowledged }, { acknowledged_by: userIds = [] }, userId) {
    if (acknowledged === userIds.includes(userId)) return {};
    return { acknowledged_by: acknowledged ? [...userIds, userId] : userIds.filter((id) => id !== userId) };
  },
};

const ADDITIONS = {
  add_comment: ({ id, args, quote }) => ({ kind: 'commented', comment: { id, body: args.body, quote } }),
  add_photo: ({ id }) => ({ kind: 'photo_added', details: { photo_id: id } }),
};

export const isThreadWrite = ({ kind }) =>
  kind in CHANGES || kind in ADDITIONS || kind === 'delete_photo' || kind === 'follow_request';

/**
 * The server's entries, once each and in order, with a device's queued writes laid over them.
 * Each row has a `key`. One that the server lacks has no `id`, and one with a write still to go is `waiting`.
 */
export function rowsOf(entries, items, userId, show = 'all') {
  const inOrder = [...entries].sort((a, b) => a.id - b.id);
  const rows = new Map(inOrder.map((entry) => [keyOf(entry), entry]));
  for (const item of items.filter(({ state }) => state !== 'refused')) {
    const waiting = item.state === 'waiting';
    const target = rows.get(item.args.comment_id);
    if (target && item.kind in CHANGES) {
      const comment = { ...target.comment, ...CHANGES[item.kind](item.args, target.comment, userId) };
      rows.set(comment.id, { ...target, comment, waiting });
    } else if (item.kind in ADDITIONS && !rows.has(item.id)) {
      rows.set(item.id, { ...ADDITIONS[item.kind](item), actor_id: userId, at: isoOf(item.order), waiting });
    }
  }
  return [...rows].map(([key, row]) => ({ ...row, key })).filter(SHOWN[show]);
}

/** Where the "New" line goes. This device may have read further than the server has heard. */
export function firstUnreadOf({ first_unread: first, entries }, readTo, userId) {
  if (!first || first > readTo) return first ?? null;
  const isUnread = ({ id, comment, actor_id }) => id > readTo && comment && !comment.deleted && actor_id !== userId;
  return entries.find(isUnread)?.id ?? null;
}

/** Everyone whom a thread names. */
export const peopleIn = ({ entries }) =>
  entries
    .flatMap(({ actor_id, comment }) => [
      actor_id,
      comment?.quote?.author_id,
      ...(comment?.acknowledged_by ?? []),
      ...[...(comment?.body.matchAll(MENTION) ?? [])].map(([, id]) => id),
    ])
    .filter(Boolean);
