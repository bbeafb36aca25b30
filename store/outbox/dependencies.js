/** The requests that a write brings into being. */
export const createdBy = (item) => item.creates ?? (item.kind === 'create_request' ? [item.patch] : []);

export const metNewerCopy = (item) => item.kind === 'edit_request' && item.failure?.key === 'stale';

/**
 * For each write that cannot go yet, by its id, the earlier one that it needs: the one that creates its request
 * or, for an edit, an edit under it that met a newer copy.
 */
export function blockersOf(items) {
  const creators = new Map();
  const undecided = new Map();
  const blockers = new Map();
  for (const item of items) {
    if (item.state === 'sent') continue;
    const under = undecided.get(item.requestId);
    const blocker = creators.get(item.requestId) ?? (under && item.args.follows?.includes(under.id) ? under : null);
    if (blocker) blockers.set(item.id, blocker);
    for (const request of createdBy(item)) creators.set(request.id, item);
    if (metNewerCopy(item) && !blocker) undecided.set(item.requestId, item);
  }
  return blockers;
}

export function dependentsOf(item, items) {
  const blockers = blockersOf(items);
  return items.filter((other) => blockers.get(other.id)?.id === item.id);
}
