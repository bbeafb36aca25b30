import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const HAND_OVER = { verb: 'Share', icon: 'share-outline', allAtOnce: false };

const folder = () => new Directory(Paths.cache, 'exports');

export async function clearExports() {
  if (folder().exists) folder().delete();
}

/** A file that is written a piece at a time. Closing it gives the function that opens the share sheet for it. */
export async function createFile(name, mimeType) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    async close() {
      handle.close();
      return () => shareAsync(file.uri, { mimeType });
    },
  };
}
