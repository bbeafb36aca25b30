import { newSharedFile, openShareSheet } from './sharedFiles';

/** Writes text or bytes to a file, and opens the share sheet for it. */
export async function shareFile({ name, mimeType, content }) {
  const file = newSharedFile(name);
  file.write(content);
  await openShareSheet(file, mimeType);
}
