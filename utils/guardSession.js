import { MINUTE } from '#rules/time';

/** Wraps a fetch, so that a passing fault neither ends the session nor looks like a refusal. */
export function guardSession(send, publicKey, refreshSession) {
  let refreshedAt = -Infinity;

  return async (url, options) => {
    if (String(url).includes('/auth/v1/')) {
      const answer = await send(url, options);
      const passing = answer.status === 408 || answer.status === 429 || answer.status >= 500;
      // The SDK would take some of these for a refused token, and sign the person out.
      if (passing && String(url).includes('grant_type=refresh_token')) throw new TypeError('The refresh must wait');
      return answer;
    }

    // While it cannot refresh, the SDK calls as nobody, and would be refused or shown nothing.
    if (new Headers(options?.headers).get('Authorization') === `Bearer ${publicKey}`) {
      throw new TypeError('The session has run out');
    }
    const answer = await send(url, options);
    // A device whose clock is behind holds on to a token that the server has let go.
    if (answer.status === 401 && Date.now() - refreshedAt > MINUTE) {
      refreshedAt = Date.now();
      refreshSession();
    }
    return answer;
  };
}
