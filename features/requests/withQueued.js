import { msOf } from '#rules/time';
import { blockersOf } from '../../store/outbox/dependencies.js';

/** Versions are UTC timestamps from one source, so they sort as text. */
export const newerOf = (one, other) => (!one || (other?.updated_at ?? '') > (one.updated_at ?? '') ? other : one);

/** A request as it will be once this write lands. `unsent` lists the operations that the server's copy lacks. */
export const withWrite = (request, item) => ({
  ...request,
  ...item.patch,
  unsent: [...(request?.unsent ?? []), item.id],
});

/** The server's requests, once each and in order of start, with a device's queued writes laid over them. */
export function withQueued(requests, items) {
  const byId = new Map();
  const offer = (request) => byId.set(request.id, newerOf(byId.get(request.id), request));
  requests.forEach(offer);

  const blockers = blockersOf(items);
  for (const item of items) {
    if ((blockers.get(item.id) ?? item).state === 'refused') continue;
    if (item.creates) {
      for (const request of item.creates)
        if (!byId.has(request.id)) byId.set(request.id, { ...request, unsent: [item.id] });
    } else if (item.state === 'sent' && item.result?.id === item.requestId) {
      offer(item.result);
    } else if (item.state === 'waiting') {
      // A write that moves a request here from another day brings the copy that it started from.
      byId.set(item.requestId, withWrite(byId.get(item.requestId) ?? item.base, item));
    }
  }

  return [...byId.values()]
    .map((request) => [msOf(request.starts_at), request])
    .sort(([start, request], [otherStart, other]) => start - otherStart || request.number - other.number)
    .map(([, request]) => request);
}
