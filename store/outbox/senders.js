import { personKey } from '../queries';
import { callSqlFunction } from './callSqlFunction';
import { PHOTO_SENDERS } from './photoSenders';
import { PREFERENCE_SENDERS } from './preferenceSenders';
import { RECEIPT_SENDERS } from './receiptSenders';

/**
 * Kinds that are more than one SQL call: `send(api, item)`, `settle(item, queryClient)` to refresh what the change
 * feed does not cover, and `release(item)` to free what they hold.
 */
const SENDERS = { ...PHOTO_SENDERS, ...PREFERENCE_SENDERS, ...RECEIPT_SENDERS };

export const sendItem = (api, item) => (SENDERS[item.kind]?.send ?? callSqlFunction)(api, item);

/** Resolves once the screens show what a sent write did. */
export function settleItem(item, { feed, queryClient }) {
  if (SENDERS[item.kind]?.settle) return SENDERS[item.kind].settle(item, queryClient);
  return item.projectId ? feed.sync(item.projectId) : queryClient.invalidateQueries({ queryKey: personKey() });
}

export const releaseItem = (item) => SENDERS[item.kind]?.release?.(item);
