// Photos on the device, by id. Bytes are ArrayBuffers, since a Blob uploads as an empty file from a phone.
import { Directory, File, Paths } from 'expo-file-system';

export const bytesAt = (uri) => new File(uri).arrayBuffer();

// Paths are worked out at each use: iOS moves an app's folders when it is updated.
function shelfIn(place, name) {
  const fileOf = (id) => new File(Paths[place], name, `${id}.jpg`);
  const ifThere = async (entry, act) => (entry.exists ? act(entry) : undefined);
  return {
    async put(id, bytes) {
      // Written aside and then renamed, so that half a photo never passes for a whole one.
      const part = new File(Paths[place], name, `${id}.part`);
      part.create({ intermediates: true, overwrite: true });
      part.write(new Uint8Array(bytes));
      if (fileOf(id).exists) part.delete();
      else part.rename(`${id}.jpg`);
    },
    read: (id) => ifThere(fileOf(id), (file) => file.arrayBuffer()),
    uriOf: (id) => ifThere(fileOf(id), (file) => file.uri),
    remove: (id) => ifThere(fileOf(id), (file) => file.delete()),
    clear: () => ifThere(new Directory(Paths[place], name), (folder) => folder.delete()),
  };
}

/** Kept until each is sent or dismissed. */
export const unsentPhotos = shelfIn('document', 'unsent-photos');
/** The system empties it when it needs the room. */
export const seenPhotos = shelfIn('cache', 'seen-photos');
