/** Random choices that are the same for the same seed. */
export function seededRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed * 7919) % MODULUS || 1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const below = (limit) => Math.floor(next() * limit);
  return {
    next,
    below,
    pick: (list) => list[below(list.length)],
    chance: (share) => next() < share,
    shuffle: (list) =>
      list
        .map((item) => [next(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}
