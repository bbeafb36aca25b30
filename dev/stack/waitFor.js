import { setTimeout as pause } from 'node:timers/promises';

/** Asks until the answer is truthy, and gives that answer. */
export async function waitFor(ask, what, limitMs = 30_000) {
  const deadline = Date.now() + limitMs;
  for (let wait = 20; Date.now() < deadline; wait = Math.min(wait * 2, 500)) {
    const answer = await ask();
    if (answer) return answer;
    await pause(wait);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
