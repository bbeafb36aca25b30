import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { Unreachable } from '#rules/failures';
import { DAY } from '#rules/time';
import { cacheKey } from '@/constants/storageKeys';
import { inPieces } from '@/utils/inPieces';

/** Raise it when the shape of cached data changes: the old cache is then dropped. */
const CACHE_FORMAT = '1';

// Android allows 2 MB a value and 6 MB in all. A save briefly holds two copies, and the outbox needs room.
const PIECE_BYTES = 1_500_000;
const BUDGET_CHARACTERS = 1_500_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // "always": the device's word on its network is not trusted, so a call is simply tried.
      queries: {
        networkMode: 'always',
        gcTime: DAY,
        retry: (failures, error) => failures < 1 && error instanceof Unreachable,
        retryDelay: 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps what `meta.keep` marks, then the latest reads, for as long as they fit. */
function serializeWithinBudget(persisted) {
  const rank = (query) => (query.meta?.keep ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt);
  let room = BUDGET_CHARACTERS;
  const queries = [...persisted.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    // A failed refresh does not make what was read before it any less worth showing.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...persisted, clientState: { queries, mutations: [] } });
}

/** How one person's cache is stored, and the way to take it off the device for good. */
export function storedCacheOf(userId) {
  const pieces = inPieces(AsyncStorage, PIECE_BYTES);
  let forgotten = false;
  // Saves are throttled, so one can still come after the cache was removed.
  const storage = { ...pieces, setItem: (key, value) => forgotten || pieces.setItem(key, value) };

  return {
    persist: {
      persister: createAsyncStoragePersister({ storage, key: cacheKey(userId), serialize: serializeWithinBudget }),
      buster: CACHE_FORMAT,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.fleeting },
    },
    forgetCache() {
      forgotten = true;
      return storage.removeItem(cacheKey(userId));
    },
  };
}
