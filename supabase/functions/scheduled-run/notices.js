// Each job works in rounds, and leaves the rest to the next run, so that a call stays far from its 2 s of CPU.
import { MOST_TOKENS, hasGateway, send } from './pushGateway.js';
import { payloadOf } from './pushPayload.js';

const MOST_ROUNDS = 10;
const SENDING_MS = 8000;

export async function makeNotices(api) {
  let state = 'more';
  for (let round = 0; round < MOST_ROUNDS && state === 'more'; round += 1) state = await api.rpc('make_notices');
  return { more: state !== 'done' };
}

function sendInParts({ message, locale, stale_at, tokens }) {
  let payload;
  try {
    payload = payloadOf(message, locale, stale_at);
  } catch (error) {
    // Thrown on, it would leave the round's other pushes sent but not settled, to be sent again.
    console.error(`Message ${message.id} could not be put into words.`, error);
    return { message_id: message.id, retry: tokens.map(({ token }) => token) };
  }
  return Array.from({ length: Math.ceil(tokens.length / MOST_TOKENS) }, async (_, part) => ({
    message_id: message.id,
    ...(await send(tokens.slice(part * MOST_TOKENS, (part + 1) * MOST_TOKENS), payload)),
  }));
}

export async function sendPushes(api) {
  if (!hasGateway()) return { more: false };
  const deadline = Date.now() + SENDING_MS;
  for (let round = 0; round < MOST_ROUNDS && Date.now() < deadline; round += 1) {
    const claimed = await api.rpc('claim_pushes');
    if (!claimed) break;
    await api.rpc('settle_pushes', { outcomes: await Promise.all(claimed.flatMap(sendInParts)) });
  }
  return { more: await api.rpc('pushes_remain') };
}

export const dropOldNotices = (api) => api.rpc('drop_old_notices');
