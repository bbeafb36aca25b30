import { setStringAsync } from 'expo-clipboard';

export async function shareText(text) {
  if (!navigator.share) return { copied: await setStringAsync(text) };
  // Closing the sheet is no failure.
  await navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  return { copied: false };
}
