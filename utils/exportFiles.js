import { newSharedFile, openShareSheet, sharedFolder } from './sharedFiles';

export const HAND_OVER = { verb: 'Share', icon: 'share-outline', allAtOnce: false };

export async function clearExports() {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** A file that is written a piece at a time. Closing it gives the function that opens the share sheet for it. */
export async function createFile(name, mimeType) {
  const file = newSharedFile(name);
  const handle = file.open();
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    async close() {
      handle.close();
      return () => openShareSheet(file, mimeType);
    },
  };
}
