import { chunksOf } from '@/utils/batched';
import { ZIP_TYPE } from '@/utils/fileNames';
import { padded, photoFolder } from './photoPaths';
import { writeStoredZip } from './storedZip';
import { writeFile } from './writeFile';

export const LARGEST_ZIP_MB = 50;
const LARGEST_ZIP = LARGEST_ZIP_MB * 1_000_000;
const FETCHED_AT_ONCE = 6;
// More than a photo's headers in a zip and its row in the list of photos, with the longest title and caption.
const ENTRY_OVERHEAD = 4000;

/**
 * Fetches photos and writes a numbered zip each time that one is full, so that no more than one zip's worth is held.
 * If they all fit beside the tables, they are given back as entries `withTables`, and no numbered zip is written.
 * Each photo is given its `zip` and its `path` there, or its `problem`.
 */
export async function packPhotos(photos, { baseName, tablesSize, source, onFetched, checkCancelled }) {
  const files = [];
  const held = [];
  const counts = new Map();
  // Every zip's photos are copied into this. Buffers that last a whole zip would be collected only several zips later.
  let store;
  let filled = 0;
  const hasRoomFor = (more) => filled + more + (held.length + 1) * ENTRY_OVERHEAD <= LARGEST_ZIP;

  function takeHeld(zip) {
    for (const { photo, path } of held) Object.assign(photo, { zip, path });
    filled = 0;
    return held.splice(0);
  }

  async function writeHeld() {
    const name = `${baseName} photos ${padded(files.length + 1, 2)}.zip`;
    const fill = (write) => writeStoredZip(takeHeld(name), write);
    files.push(await writeFile({ name, mimeType: ZIP_TYPE, checkCancelled }, fill));
  }

  async function hold(photo, bytes) {
    if (!hasRoomFor(bytes.length)) await writeHeld();
    const { number } = photo.request;
    counts.set(number, (counts.get(number) ?? 0) + 1);
    const path = `${photoFolder(photo.request)}/${number}-${padded(counts.get(number), 2)}.jpg`;
    store ??= new Uint8Array(LARGEST_ZIP);
    store.set(bytes, filled);
    held.push({ photo, path, bytes: store.subarray(filled, filled + bytes.length), packed: true });
    filled += bytes.length;
  }

  const fetchers = Array.from({ length: FETCHED_AT_ONCE }, source.photoFetcher);
  for (const some of chunksOf(photos, FETCHED_AT_ONCE)) {
    const fetched = await Promise.all(some.map((photo, index) => (photo.problem ? null : fetchers[index](photo))));
    checkCancelled();
    for (const [index, photo] of some.entries()) {
      if (fetched[index]) await hold(photo, fetched[index]);
      else photo.problem ??= 'Could not be fetched';
    }
    onFetched(some.length);
  }
  if (held.length > 0 && (files.length > 0 || !hasRoomFor(tablesSize))) await writeHeld();
  return { files, withTables: takeHeld(`${baseName}.zip`) };
}
