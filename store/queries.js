const SLOW_TIMER_MS = 30_000;

export const projectKey = (projectId, ...rest) => ['project', projectId, ...rest];
export const personKey = (...rest) => ['me', ...rest];

/**
 * Options for a read of a project's data. It stays fresh until the change feed names something that it watches.
 * `keep` puts it first in the stored cache; `fleeting` leaves it out, for searches and the like.
 * @param {{ topic: string, id?: string, from?: string, to?: string }[]} options.watches
 */
export function projectQuery(projectId, key, { watches, keep, fleeting, ...options }) {
  return {
    queryKey: projectKey(projectId, ...key),
    meta: { watches, keep, fleeting },
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    ...(fleeting && { gcTime: SLOW_TIMER_MS }),
    ...options,
  };
}

/** Options for a read of what belongs to the person. No feed covers it, so it is read again on focus and on a timer. */
export function personQuery(key, options) {
  return {
    queryKey: personKey(...key),
    meta: { keep: true },
    staleTime: 2000,
    refetchInterval: SLOW_TIMER_MS,
    ...options,
  };
}
