/** Every stored JSON value whose key starts with the prefix, as [rest of the key, value]. */
export async function readPrefixed(storage, prefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = keys.length ? await storage.multiGet(keys) : [];
  return stored.filter(([, json]) => json).map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
}
