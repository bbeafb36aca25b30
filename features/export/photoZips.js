import { chunksOf } from '@/utils/batched';
import { ZIP_TYPE } from '@/utils/fileNames';
import { padded, photoFolder } from './photoPaths';
import { writeZip } from './zipFile';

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
  const hasRoomFor = (more) =>
    held.reduce((size, { bytes }) => size + bytes.length + ENTRY_OVERHEAD, more + ENTRY_OVERHEAD) <= LARGEST_ZIP;

  function takeHeld(zip) {
    for (const { photo, path } of held) Object.assign(photo, { zip, path });
    return held.splice(0);
  }

  async function writeHeld() {
    const name = `${baseName} photos ${padded(files.length + 1, 2)}.zip`;
    files.push(await writeZip({ name, mimeType: ZIP_TYPE, entries: takeHeld(name) }, { checkCancelled }));
  }

  async function hold(photo, bytes) {
    if (!hasRoomFor(bytes.length)) await writeHeld();
    const { number } = photo.request;
    counts.set(number, (counts.get(number) ?? 0) + 1);
    const path = `${photoFolder(photo.request)}/${number}-${padded(counts.get(number), 2)}.jpg`;
    held.push({ photo, path, bytes, packed: true });
  }

  for (const some of chunksOf(photos, FETCHED_AT_ONCE)) {
    const fetched = await Promise.all(some.map((photo) => (photo.problem ? null : source.photoBytes(photo))));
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
