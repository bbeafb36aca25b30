import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { cacheKey } from '../constants/storageKeys.js';
import { inPieces } from '../utils/inPieces.js';
import { deserialize, serialize } from './cacheBudget.js';

/** Raise it when the shape of cached data changes: the old cache is then dropped. */
const CACHE_FORMAT = '1';
// Android allows 2 MB a value.
const PIECE_BYTES = 1_500_000;
const SAVE_AFTER_MS = 1000;

// A failed refresh does not make what was read before it any less worth showing.
const isWorthStoring = (query) => query.state.data !== undefined && !query.meta?.fleeting;

/** Keeps one person's reads on the device between runs. `forgetFiles` deletes what was downloaded beside them. */
export function createStoredCache({ storage, userId, queryClient, forgetFiles }) {
  const key = cacheKey(userId);
  const pieces = inPieces(storage, PIECE_BYTES);
  let watching = false;
  let timer;

  const options = {
    queryClient,
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
    persister: createAsyncStoragePersister({
      // A save that was under way must not bring back a cache that has been forgotten.
      storage: { ...pieces, setItem: (...entry) => watching && pieces.setItem(...entry) },
      key,
      serialize,
      deserialize,
      throttleTime: 0,
    }),
  };

  function save() {
    clearTimeout(timer);
    timer = undefined;
    return persistQueryClientSave(options);
  }

  // The library's own subscription walks the whole cache at every event, and a prefetch makes hundreds.
  queryClient.getQueryCache().subscribe(({ type }) => {
    if (watching && (type === 'updated' || type === 'removed')) timer ??= setTimeout(save, SAVE_AFTER_MS);
  });

  /** A session that the server ended leaves its cache behind, and the next person needs the room. */
  async function dropOtherPeoples() {
    const isAnothers = (stored) => stored.startsWith(cacheKey('')) && !stored.startsWith(key);
    const leftBehind = (await storage.getAllKeys()).filter(isAnothers);
    if (leftBehind.length > 0) await forgetFiles?.();
    for (const stored of leftBehind) await storage.removeItem(stored);
  }

  function stop() {
    watching = false;
    clearTimeout(timer);
    timer = undefined;
  }

  const drop = () => pieces.removeItem(key);

  return {
    save,
    stop,
    drop,

    async start() {
      watching = true;
      // The library removes a cache that it cannot read.
      await Promise.all([persistQueryClientRestore(options).catch(() => {}), dropOtherPeoples()]);
    },

    forget() {
      stop();
      return Promise.all([drop(), forgetFiles?.()]);
    },
  };
}
