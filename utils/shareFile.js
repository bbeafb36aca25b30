import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes text or bytes to a file, and opens the share sheet for it. */
export async function shareFile({ name, mimeType, content }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
