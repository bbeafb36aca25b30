import { SLOT_FIELDS } from '#rules/request';
import { createdBy } from './dependencies.js';

export const lateLandingsKey = (projectId) => `lateLandings.${projectId}`;

/** The ids of the requests that a write books or moves. */
export function slotTakersOf(item) {
  const moves = item.kind === 'edit_request' && SLOT_FIELDS.some((field) => field in item.args.fields);
  return moves ? [item.requestId] : createdBy(item).map((request) => request.id);
}

/** Remembers the requests that took their slot only after a wait, so that their author hears if it had gone meanwhile. */
export function noteLateLanding(remembered, item) {
  const ids = item.waited ? slotTakersOf(item) : [];
  const key = lateLandingsKey(item.projectId);
  return ids.length > 0 && remembered.set(key, [...new Set([...(remembered.get(key) ?? []), ...ids])]);
}
