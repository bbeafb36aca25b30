import { shareFile } from './shareFile';

export const HAND_OVER = { verb: 'Download', icon: 'download-outline', allAtOnce: true };

const FOLDER = 'exports';

/** The site's own space on disk. A page on plain HTTP has none, nor have some private windows and older browsers. */
async function diskRoot() {
  return globalThis.FileSystemWritableFileStream ? navigator.storage.getDirectory().catch(() => null) : null;
}

export async function clearExports() {
  // It fails when there is nothing to clear, or when another tab is still writing there.
  await (await diskRoot())?.removeEntry(FOLDER, { recursive: true }).catch(() => {});
}

function inMemory() {
  const pieces = [];
  return { write: async (bytes) => pieces.push(new Blob([bytes])), finish: async () => new Blob(pieces) };
}

async function onDisk(root, name) {
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const file = await folder.getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  return { write: (bytes) => stream.write(bytes), finish: () => stream.close().then(() => file.getFile()) };
}

/** A file that is written a piece at a time. Closing it gives the function that downloads it. */
export async function createFile(name, mimeType) {
  const root = await diskRoot();
  const { write, finish } = root ? await onDisk(root, name) : inMemory();
  async function close() {
    const content = await finish();
    return () => shareFile({ name, mimeType, content });
  }
  return { write, close };
}
