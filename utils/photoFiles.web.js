// In a browser each shelf of photos is an IndexedDB database.
const STORE = 'photos';

export const bytesAt = async (uri) => (await fetch(uri)).arrayBuffer();

function openDatabase(name) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(name);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE).createIndex('at', 'at');
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
}

function shelfOf(name, most = Infinity) {
  const uris = new Map();

  /** Gives the result of the request that `ask` makes, once its transaction is committed. */
  async function inStore(mode, ask) {
    const database = await openDatabase(name);
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE, mode);
      const asked = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(asked.result);
      transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close());
  }

  const read = async (id) => (await inStore('readonly', (store) => store.get(id)))?.bytes;
  const idsByAge = () => inStore('readonly', (store) => store.index('at').getAllKeys());

  function remove(id) {
    URL.revokeObjectURL(uris.get(id));
    uris.delete(id);
    return inStore('readwrite', (store) => store.delete(id));
  }

  return {
    read,
    remove,
    async put(id, bytes) {
      await inStore('readwrite', (store) => store.put({ bytes, at: Date.now() }, id));
      await Promise.all((await idsByAge()).slice(0, -most).map(remove));
    },
    async uriOf(id) {
      const bytes = !uris.has(id) && (await read(id));
      if (bytes) uris.set(id, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      return uris.get(id);
    },
    clear: async () => Promise.all((await idsByAge()).map(remove)),
  };
}

export const unsentPhotos = shelfOf('gateboard.unsent-photos');
export const seenPhotos = shelfOf('gateboard.seen-photos', 300);
