/** Takes a `step` at the first moment when the query is not being read, and gives its answer. */
export async function whenIdle(cache, query, step) {
  // Another waiter may start a read before this one has its turn.
  while (query.state.fetchStatus !== 'idle' && cache.get(query.queryHash) === query) {
    await new Promise((resolve) => {
      const stop = cache.subscribe((event) => {
        if (event.query !== query) return;
        stop();
        resolve();
      });
    });
  }
  return step();
}
