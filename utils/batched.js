/**
 * Turns many small reads made in the same moment into one call for each group.
 * `loadMany(group, keys)` resolves to a function that picks out one key's value.
 */
export function batched(loadMany) {
  const open = new Map();
  return async (group, key) => {
    if (!open.has(group)) {
      const keys = new Set();
      const loading = Promise.resolve().then(() => {
        open.delete(group);
        return loadMany(group, [...keys]);
      });
      open.set(group, { keys, loading });
    }
    const { keys, loading } = open.get(group);
    keys.add(key);
    return (await loading)(key);
  };
}

export const chunksOf = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) => list.slice(index * size, (index + 1) * size));
