import { createStore } from 'zustand/vanilla';
import { Refusal } from '#rules/failures';
import { outboxPrefix } from '../../constants/storageKeys.js';
import { inTurn } from '../../utils/inTurn.js';
import { readPrefixed } from '../../utils/readPrefixed.js';
import { blockersOf, dependentsOf } from './dependencies.js';

/**
 * What a screen hands over.
 * @typedef {object} Write
 * @property {string} kind The SQL function that takes it, unless senders.js names another way.
 * @property {string} projectId
 * @property {string} [requestId]
 * @property {object} args
 * @property {string} summary What it is, in words, for a list of unsent work.
 * @property {string} [text] What was typed, for the same list.
 * @property {object[]} [creates] The requests that it makes, when it makes several.
 * @property {string} [lane] Writes in one lane go in order. By default each request is a lane.
 * @property {object} [patch] Fields to show on the request until the server's copy has them.
 * @property {object} [base] The request as it was shown when the write was made.
 *
 * As stored, it also has a `format`, an `id` (the operation's), an `order` and a `state`: 'waiting',
 * 'refused' with its `failure`, or 'sent' with its `result` and whether it `waited`, until the reads catch up.
 */

const OUTBOX_FORMAT = 1;
const backOff = (failures) => Math.min(1000 * 2 ** (failures - 1), 60_000);

/** One person's queue of writes: saved on the device first, then sent until the server gives an answer. */
export function createOutbox({ storage, userId, newId, send, settle, release, makeRoom, retryDelay = backOff }) {
  const prefix = outboxPrefix(userId);
  const store = createStore(() => ({ items: [] }));
  const items = () => store.getState().items;
  const show = (list) => store.setState({ items: list.sort((a, b) => a.order - b.order) });
  const others = (id) => items().filter((item) => item.id !== id);
  const storing = inTurn();
  const inFlight = new Set();
  const failures = new Map();
  const resting = new Map();
  let running = false;
  let lastHoldUp = Date.now();

  async function put(item) {
    const save = () => storage.setItem(prefix + item.id, JSON.stringify(item));
    await save().catch(async () => {
      await makeRoom?.();
      await save();
    });
    show([...others(item.id), item]);
    return item;
  }

  // From storage, since another browser tab may have finished or discarded it.
  async function stored(id) {
    const item = JSON.parse(await storage.getItem(prefix + id));
    if (!item) show(others(id));
    return item;
  }

  const update = (id, changes) =>
    storing(async () => {
      const item = await stored(id);
      return item && put({ ...item, ...changes });
    });

  const remove = (item) =>
    storing(async () => {
      await storage.removeItem(prefix + item.id);
      show(others(item.id));
      await release?.(item);
    });

  async function advance(item) {
    if (item.state === 'sent') {
      await settle(item);
      return remove(item);
    }
    if (!(await storing(() => stored(item.id)))) return;
    try {
      const result = await send(item);
      await update(item.id, { state: 'sent', result, waited: item.order <= lastHoldUp });
    } catch (error) {
      // Once its person has signed out, a refusal says nothing about the write.
      if (!(error instanceof Refusal) || !running) throw error;
      await update(item.id, { state: 'refused', failure: { key: error.key, details: error.details } });
    }
  }

  async function attempt(item) {
    inFlight.add(item.id);
    try {
      await advance(item);
      failures.delete(item.id);
    } catch {
      lastHoldUp = Date.now();
      failures.set(item.id, (failures.get(item.id) ?? 0) + 1);
      const wake = () => resting.delete(item.id) && pump();
      if (running) resting.set(item.id, setTimeout(wake, retryDelay(failures.get(item.id))));
    }
    inFlight.delete(item.id);
    pump();
  }

  function pump() {
    const busyLanes = new Set();
    const blockers = blockersOf(items());
    for (const item of running ? items() : []) {
      if (item.state === 'refused' || blockers.has(item.id)) continue;
      const isNext = item.state === 'sent' || !busyLanes.has(item.lane);
      if (isNext && !inFlight.has(item.id) && !resting.has(item.id)) attempt(item);
      if (item.state === 'waiting') busyLanes.add(item.lane);
    }
  }

  function endRests() {
    resting.forEach((timer) => clearTimeout(timer));
    resting.clear();
  }

  /** Reads the queue again, for what another browser tab has done to it. */
  const reload = () => storing(async () => show((await readPrefixed(storage, prefix)).map(([, item]) => item)));

  /** Tries everything now. */
  async function flush() {
    await reload();
    endRests();
    pump();
  }

  return {
    store,
    reload,
    flush,

    start() {
      running = true;
      return flush();
    },

    stop() {
      running = false;
      endRests();
    },

    /** Resolves once the write is safe on the device. @param {Write} write */
    async add(write) {
      const item = await storing(() =>
        put({
          format: OUTBOX_FORMAT,
          id: newId(),
          // Never before an earlier write, even if the clock was set back.
          order: Math.max(Date.now(), (items().at(-1)?.order ?? 0) + 1),
          lane: write.requestId ?? write.kind,
          state: 'waiting',
          ...write,
        }),
      ).catch((cause) => Promise.reject(new Refusal(507, 'not_stored', {}, cause)));
      pump();
      return item;
    },

    /** Queues a refused write again, with changes if it needs them. */
    async retry(id, changes) {
      await update(id, { ...changes, state: 'waiting', failure: undefined });
      await flush();
    },

    /** Drops a write, and whatever depended on it. */
    async discard(id) {
      const item = items().find((held) => held.id === id);
      if (item) await Promise.all([...dependentsOf(item, items()), item].map(remove));
    },
  };
}
