// The server's side of the PushGateway. Its contract is in docs/push.md.

export const MOST_TOKENS = 500;
const PATIENCE_MS = 10_000;

export const hasGateway = () => Boolean(Deno.env.get('PUSH_GATEWAY_URL'));

async function post(body) {
  const secret = Deno.env.get('PUSH_GATEWAY_SECRET');
  const answer = await fetch(Deno.env.get('PUSH_GATEWAY_URL'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const said = await answer.json().catch(() => null);
  if (!answer.ok) throw new Error(`It answered ${answer.status}.`);
  return said;
}

/**
 * Sorts the tokens into `sent`, `retry` and `dead`. It never throws: a failed call is a retry for all of them.
 * @param {{ token: string, platform: 'ios' | 'android' }[]} tokens
 */
export async function send(tokens, payload) {
  const all = tokens.map(({ token }) => token);
  const said = await post({ tokens, payload }).catch((error) => {
    console.error(`The push gateway failed. ${error.message}`);
    return { retry: all };
  });
  const [dead, retry] = [said?.dead, said?.retry].map((list) => new Set(Array.isArray(list) ? list : []));
  return {
    sent: all.filter((token) => !dead.has(token) && !retry.has(token)),
    retry: all.filter((token) => retry.has(token)),
    dead: all.filter((token) => dead.has(token)),
  };
}
