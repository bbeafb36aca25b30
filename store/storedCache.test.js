import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { addDays, boundsOf, datesFrom, todayAt } from '#rules/time';
import { cacheKey } from '@/constants/storageKeys';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createOutbox } from './outbox/createOutbox';
import { projectKey, projectQuery } from './queries';
import { createStoredCache } from './storedCache';

const ZONE = 'America/New_York';
const today = todayAt(ZONE);
const android = () => memoryStorage({ valueBytes: 2 * 2 ** 20, totalBytes: 6 * 2 ** 20 });
const comment = {
  kind: 'add_comment',
  projectId: 'site',
  requestId: 'a',
  args: { body: 'At the gate' },
  summary: 'Comment',
};

async function launch(storage, userId = 'sam') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const forgetFiles = jest.fn();
  const cache = createStoredCache({ storage, userId, queryClient, forgetFiles });
  const outbox = createOutbox({ storage, userId, newId: randomUUID, makeRoom: cache.drop });
  await cache.start();
  await outbox.reload();

  const request = () => ({ id: randomUUID(), notes: 'Béton, étage 4. '.repeat(45) });
  const readDay = (date, count) =>
    queryClient.fetchQuery(
      projectQuery('site', ['day', ZONE, date], {
        watches: [{ topic: 'requests', ...boundsOf(date, date, ZONE) }],
        queryFn: () => Array.from({ length: count }, request),
      }),
    );
  const day = (date) => queryClient.getQueryState(projectKey('site', 'day', ZONE, date));
  const close = () => cache.save().then(cache.stop);
  return { queryClient, cache, forgetFiles, outbox, readDay, day, close, queue: () => outbox.store.getState().items };
}

test("of 5,000 requests in Android's storage, the days nearest today and the queue are there after a restart", async () => {
  const storage = android();
  const app = await launch(storage);
  await app.outbox.add(comment);
  for (const date of datesFrom(addDays(today, -7), 50)) await app.readDay(date, 100);
  await app.close();
  await (await launch(storage)).close();

  const again = await launch(storage);
  expect(again.day(today).data).toHaveLength(100);
  expect(again.day(addDays(today, 14)).data).toHaveLength(100);
  expect(again.day(addDays(today, 42))).toBeUndefined();
  expect(again.queue()).toMatchObject([comment]);
});

test('a day that was known to have changed is still stale after a restart', async () => {
  const storage = android();
  const app = await launch(storage);
  await app.readDay(today, 1);
  await app.queryClient.invalidateQueries();
  await app.close();
  expect((await launch(storage)).day(today).isInvalidated).toBe(true);
});

test('on a full disk the cache makes way for a write', async () => {
  const app = await launch(memoryStorage({ totalBytes: 10_000 }));
  await app.readDay(today, 10);
  await app.close();
  await app.outbox.add({ ...comment, text: 'x'.repeat(4000) });
  expect(app.queue()).toHaveLength(1);
});

test('a cache of another format is dropped, and the queue of the first release still opens', async () => {
  const storage = android();
  const app = await launch(storage);
  await app.readDay(today, 1);
  await app.close();
  for (const [key, text] of storage.values) storage.values.set(key, text.replace(/"buster":"\d+"/, '"buster":"0"'));
  const queued = { format: 1, id: 'op', order: 1, lane: 'a', state: 'waiting', ...comment };
  await storage.setItem('gateboard.outbox.sam.op', JSON.stringify(queued));

  const updated = await launch(storage);
  expect(updated.day(today)).toBeUndefined();
  expect(updated.queue()).toEqual([queued]);
});

test("the next person's start clears a cache that was left behind", async () => {
  const storage = android();
  const app = await launch(storage);
  await app.readDay(today, 1);
  await app.close();
  expect((await launch(storage, 'dana')).day(today)).toBeUndefined();
  expect([...storage.values.keys()].filter((key) => key.startsWith(cacheKey('sam')))).toEqual([]);
});

test("downloaded files outlast a restart, and go at sign-out or at the next person's start", async () => {
  const storage = android();
  await (await launch(storage)).close();
  const again = await launch(storage);
  await again.close();
  expect(again.forgetFiles).not.toHaveBeenCalled();

  const next = await launch(storage, 'dana');
  expect(next.forgetFiles).toHaveBeenCalledTimes(1);
  await next.cache.forget();
  expect(next.forgetFiles).toHaveBeenCalledTimes(2);
});
