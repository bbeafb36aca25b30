/** A store with AsyncStorage's calls that refuses, as a phone's does, a value or a total past its limit. */
export function memoryStorage({ valueBytes = Infinity, totalBytes = Infinity } = {}) {
  const values = new Map();
  const bytesBeside = (key) =>
    [...values].reduce((sum, [other, value]) => sum + (other === key ? 0 : Buffer.byteLength(value)), 0);
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      const bytes = Buffer.from(value);
      if (bytes.length >= valueBytes) throw new Error('The value is too large');
      if (totalBytes < Infinity && bytesBeside(key) + bytes.length > totalBytes) throw new Error('The store is full');
      values.set(key, bytes.toString());
    },
  };
}
