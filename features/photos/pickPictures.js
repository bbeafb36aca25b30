import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the photo library, and gives what was chosen as `{ uri, name }`. */
export async function pickPictures(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    orderedSelection: true,
    selectionLimit: most,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName }));
}
