import { inTurn } from './inTurn.js';

function split(value, length) {
  const pieces = [];
  for (let start = 0; start < value.length;) {
    // Half an emoji would not survive being stored as UTF-8.
    const end = start + length - (value.codePointAt(start + length - 1) > 0xffff ? 1 : 0);
    pieces.push(value.slice(start, end));
    start = end;
  }
  return pieces;
}

/**
 * Wraps a store that limits the bytes of one value. New pieces are written beside the old ones, and the
 * key is pointed at them last, so an app that is killed half-way still reads a whole value.
 */
export function inPieces(store, pieceBytes) {
  const queue = inTurn();
  const pieceKey = (key, side, index) => `${key}.${side}${index}`;

  async function dropSide(key, side) {
    let count = 0;
    while ((await store.getItem(pieceKey(key, side, count))) != null) count += 1;
    while (count > 0) await store.removeItem(pieceKey(key, side, --count));
  }

  async function getItem(key) {
    const head = JSON.parse(await store.getItem(key));
    if (!head) return null;
    const pieces = await Promise.all(
      Array.from({ length: head.count }, (_, index) => store.getItem(pieceKey(key, head.side, index))),
    );
    return pieces.includes(null) ? null : pieces.join('');
  }

  async function setItem(key, value) {
    const [old, side] = JSON.parse(await store.getItem(key))?.side === 'a' ? ['a', 'b'] : ['b', 'a'];
    // One UTF-16 unit takes three bytes at most.
    const pieces = split(value, Math.floor(pieceBytes / 3));
    try {
      for (const [index, piece] of pieces.entries()) await store.setItem(pieceKey(key, side, index), piece);
      await store.setItem(key, JSON.stringify({ side, count: pieces.length }));
    } catch (error) {
      await dropSide(key, side);
      throw error;
    }
    await dropSide(key, old);
  }

  async function removeItem(key) {
    await store.removeItem(key);
    await dropSide(key, 'a');
    await dropSide(key, 'b');
  }

  return {
    getItem: (key) => queue(() => getItem(key)),
    setItem: (key, value) => queue(() => setItem(key, value)),
    removeItem: (key) => queue(() => removeItem(key)),
  };
}
