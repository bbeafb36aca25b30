import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { inTurn } from '@/utils/inTurn';
import { whenIdle } from './whenIdle';

/** A query has one read at a time, so a page that is asked for during a refresh waits for it. */
function addPage(cache, query, fetchPage, triesLeft = 2) {
  return whenIdle(cache, query, async () => {
    if (!query.isActive()) return;
    const { isInvalidated } = query.state;
    await fetchPage();
    const replacedByRefresh = !query.state.fetchMeta;
    if (replacedByRefresh) return triesLeft > 0 && addPage(cache, query, fetchPage, triesLeft - 1);
    // The new page clears the mark, though the pages before it were not read again.
    if (isInvalidated) query.invalidate();
  });
}

function usePageReader(queryKey, takeTurn, fetchPage) {
  const cache = useQueryClient().getQueryCache();
  const key = hashKey(queryKey);
  const [readingFor, setReadingFor] = useState(null);
  const busy = readingFor === key;

  async function load() {
    const query = cache.get(key);
    if (busy || !query) return;
    setReadingFor(key);
    await takeTurn(() => addPage(cache, query, fetchPage));
    setReadingFor((current) => (current === key ? null : current));
  }
  return { load, busy };
}

/** `useInfiniteQuery`, with the `next` and the `previous` page each as `{ load, busy }`. */
export function usePagedQuery(options) {
  const pages = useInfiniteQuery(options);
  const [takeTurn] = useState(inTurn);
  return {
    ...pages,
    next: usePageReader(options.queryKey, takeTurn, pages.fetchNextPage),
    previous: usePageReader(options.queryKey, takeTurn, pages.fetchPreviousPage),
  };
}

/** The `select` of a query whose pages are plain lists. */
export const joinPages = ({ pages }) => pages.flat();

/** A list's `onEndReached`. A page that failed waits for its `MorePages` button, or for the next refresh. */
export const readMoreOf = (query) => () => query.hasNextPage && !query.isFetchNextPageError && query.next.load();
