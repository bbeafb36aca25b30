import fc from 'fast-check';
import { memoryStorage } from '@/dev/testing/memoryStorage';
import { inPieces } from './inPieces';

test('any run of values reads back equal from a store with a small limit, and removal leaves no piece', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(texts, async (values) => {
      const limited = memoryStorage({ valueBytes: 31 });
      const store = inPieces(limited, 30);
      for (const value of values) {
        await store.setItem('session', value);
        expect(await store.getItem('session')).toBe(value);
      }
      await store.removeItem('session');
      expect(limited.values.size).toBe(0);
    }),
  );
});

test('a save that fails half-way leaves the earlier value whole', async () => {
  const store = inPieces(memoryStorage({ totalBytes: 150 }), 30);
  await store.setItem('session', 'a'.repeat(80));
  await expect(store.setItem('session', 'b'.repeat(80))).rejects.toThrow('full');
  expect(await store.getItem('session')).toBe('a'.repeat(80));
});
