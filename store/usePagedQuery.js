import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { whenIdle } from './whenIdle';

/** A query has one read at a time, so a page that is asked for during a refresh waits for it. */
function addPage(cache, query, fetchPage) {
  return whenIdle(cache, query, async () => {
    if (!query.isActive()) return;
    const { isInvalidated } = query.state;
    await fetchPage();
    // The new page clears the mark, though the pages before it were not read again.
    if (isInvalidated) query.invalidate();
  });
}

function usePageReader(queryKey, fetchPage) {
  const cache = useQueryClient().getQueryCache();
  const key = hashKey(queryKey);
  const [readingFor, setReadingFor] = useState(null);
  const busy = readingFor === key;

  async function load() {
    if (busy) return;
    setReadingFor(key);
    await addPage(cache, cache.get(key), fetchPage);
    setReadingFor((current) => (current === key ? null : current));
  }
  return { load, busy };
}

/** `useInfiniteQuery`, with the `next` and the `previous` page each as `{ load, busy }`. */
export function usePagedQuery(options) {
  const pages = useInfiniteQuery(options);
  return {
    ...pages,
    next: usePageReader(options.queryKey, pages.fetchNextPage),
    previous: usePageReader(options.queryKey, pages.fetchPreviousPage),
  };
}

/** A list's `onEndReached`. A page that failed is not tried again by scrolling alone. */
export const readMoreOf = (query) => () => query.hasNextPage && !query.isFetchNextPageError && query.next.load();
