// Which reads are stored on the device when not all of them fit, and in what form.
import { hashKey } from '@tanstack/react-query';
import { msOf } from '#rules/time';

// Android allows 6 MB in all. A save briefly holds two copies, and the outbox needs room.
const BUDGET_CHARACTERS = 2_000_000;
// A week back is worth as much as four ahead.
const PAST_WEIGHT = 4;

const texts = new WeakMap();

function textOf({ queryKey, meta, state }) {
  const { data, dataUpdatedAt, isInvalidated } = state;
  const known = typeof data === 'object' && data !== null;
  if (known && !texts.has(data)) texts.set(data, JSON.stringify(data));
  return `[${JSON.stringify({ queryKey, meta, dataUpdatedAt, isInvalidated })},${known ? texts.get(data) : JSON.stringify(data)}]`;
}

const isDay = (query) => query.queryKey[2] === 'day';

function distanceOf(day, now) {
  const [{ from, to }] = day.meta.watches;
  return Math.max(msOf(from) - now, (now - msOf(to)) * PAST_WEIGHT, 0);
}

/** Keeps what `meta.keep` marks, then the days nearest to today, then the latest of the other reads. */
export function serialize({ clientState: { queries }, ...head }) {
  const kept = [];
  let room = BUDGET_CHARACTERS;
  /** Leaves `spare` room for what comes after, and gives those that did not fit. */
  const take = (list, spare = 0) =>
    list.filter((query) => {
      const text = textOf(query);
      if (text.length > room - spare) return true;
      room -= text.length;
      kept.push(text);
    });

  const optional = queries.filter((query) => !query.meta?.keep);
  const days = optional.filter(isDay).sort((a, b) => distanceOf(a, head.timestamp) - distanceOf(b, head.timestamp));
  take(
    queries.filter((query) => query.meta?.keep).sort((a, b) => textOf(a).length - textOf(b).length),
    BUDGET_CHARACTERS / 2,
  );
  const fartherDays = take(days, BUDGET_CHARACTERS / 4);
  take(optional.filter((query) => !isDay(query)).sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt));
  take(fartherDays);
  return `[${JSON.stringify(head)},[${kept.join()}]]`;
}

export function deserialize(text) {
  const [head, kept] = JSON.parse(text);
  const queries = kept.map(([{ queryKey, meta, ...state }, data]) => ({
    queryKey,
    queryHash: hashKey(queryKey),
    meta,
    state: { ...state, data, status: 'success', error: null, dataUpdateCount: 1, errorUpdateCount: 0 },
  }));
  return { ...head, clientState: { queries, mutations: [] } };
}
