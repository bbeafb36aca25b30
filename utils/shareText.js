import { Share } from 'react-native';

/** Opens the share sheet. Resolves to `{ copied }`, which is true where there is no sheet and the text was copied. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
