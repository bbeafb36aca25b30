import fc from 'fast-check';
import JSZip from 'jszip';
import { writeStoredZip } from './storedZip';

const entry = fc.record({
  path: fc.nat().map((number) => `photos/0001 Façade 🚚/${number}.jpg`),
  bytes: fc.uint8Array({ maxLength: 70_000, size: 'max' }),
});

test('another reader finds every file of a stored zip, in order and with its checksum right', () =>
  fc.assert(
    fc.asyncProperty(fc.uniqueArray(entry, { selector: ({ path }) => path, maxLength: 4 }), async (entries) => {
      const pieces = [];
      await writeStoredZip(entries, async (...written) => pieces.push(...written));
      const zip = await JSZip.loadAsync(Buffer.concat(pieces), { checkCRC32: true });

      expect(Object.keys(zip.files)).toEqual(entries.map(({ path }) => path));
      for (const { path, bytes } of entries) {
        expect((await zip.file(path).async('nodebuffer')).equals(bytes)).toBe(true);
        expect(Math.abs(zip.file(path).date - Date.now())).toBeLessThan(5 * 60_000);
      }
    }),
    { numRuns: 20 },
  ));
