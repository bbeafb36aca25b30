import { getDocumentAsync } from 'expo-document-picker';

// In a browser the image picker fails a whole choice over one file that is no picture, and does not say which.
export async function pickPictures() {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return assets ?? [];
}
