import { callSqlFunction } from './callSqlFunction';
import { PHOTO_SENDERS } from './photoSenders';
import { PREFERENCE_SENDERS } from './preferenceSenders';

/** Kinds that are more than one SQL call: `send(api, item)`, and `release(item)` to free what they hold. */
const SENDERS = { ...PHOTO_SENDERS, ...PREFERENCE_SENDERS };

export const sendItem = (api, item) => (SENDERS[item.kind]?.send ?? callSqlFunction)(api, item);

export const releaseItem = (item) => SENDERS[item.kind]?.release?.(item);
