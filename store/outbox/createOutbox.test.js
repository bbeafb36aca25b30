import { randomUUID } from 'node:crypto';
import { Refusal, Unreachable } from '#rules/failures';
import { waitFor } from '@/dev/stack/waitFor';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { createOutbox } from './createOutbox';

const started = [];
afterEach(() => started.splice(0).forEach((outbox) => outbox.stop()));

async function open({ storage = memoryStorage(), userId = 'sam', send }) {
  const outbox = createOutbox({ storage, userId, newId: randomUUID, send, settle() {}, retryDelay: () => 1 });
  started.push(outbox);
  await outbox.start();
  const states = () => outbox.store.getState().items.map((item) => item.state);
  const until = (wanted) => waitFor(() => states().join() === wanted.join(), `the states ${wanted}`);
  return { ...outbox, storage, states, until };
}

const write = (kind, requestId) => ({
  kind,
  requestId,
  projectId: 'site',
  args: {},
  patch: { id: requestId },
  summary: `${kind} ${requestId}`,
});
const hang = () => new Promise(() => {});

test('a write that was in flight when the app closed is sent at the next start, under the same id', async () => {
  const first = await open({ send: hang });
  const { id } = await first.add(write('create_request', 'a'));
  first.stop();

  const send = jest.fn();
  await (await open({ storage: first.storage, send })).until([]);
  expect(send.mock.calls.map(([item]) => item.id)).toEqual([id]);
  expect(first.storage.values.size).toBe(0);
});

test('the writes to a request go in order through failures, and a stuck request holds up no other', async () => {
  const landed = [];
  let drops = 3;
  const outbox = await open({
    async send(item) {
      if (item.requestId === 'stuck') await hang();
      if (drops-- > 0) throw new Unreachable();
      landed.push(item.summary);
    },
  });
  await outbox.add(write('edit_request', 'stuck'));
  await outbox.add(write('create_request', 'a'));
  await outbox.add(write('edit_request', 'a'));
  await outbox.until(['waiting']);
  expect(landed).toEqual(['create_request a', 'edit_request a']);
});

test('a refused request is kept with its reason and what depends on it, until it is discarded', async () => {
  const send = jest.fn().mockRejectedValue(new Refusal(402, 'plan_expired'));
  const outbox = await open({ send });
  const { id } = await outbox.add(write('create_request', 'a'));
  await outbox.add(write('edit_request', 'a'));
  await outbox.until(['refused', 'waiting']);
  expect(outbox.store.getState().items[0].failure.key).toBe('plan_expired');
  expect(send).toHaveBeenCalledTimes(1);

  await outbox.discard(id);
  expect(outbox.storage.values.size).toBe(0);
});

test('a full disk is said at once, and nothing is sent', async () => {
  const send = jest.fn();
  const outbox = await open({ storage: memoryStorage({ totalBytes: 10 }), send });
  await expect(outbox.add(write('create_request', 'a'))).rejects.toMatchObject({ key: 'not_stored' });
  expect(send).not.toHaveBeenCalled();
});

test("the next person on a device has none of the last one's queue", async () => {
  const first = await open({ send: hang });
  await first.add(write('create_request', 'a'));
  expect((await open({ storage: first.storage, userId: 'dana', send: hang })).states()).toEqual([]);
});
