import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { Refusal } from '#rules/failures';
import { forgetPicked, pickedBytes, pickedSize } from './pickedBytes';
import { checkFileSize, openFile } from './reading/openFile';

// Phones give a CSV file many types, and would grey out any that a list here missed.
const TYPES = Platform.select({ web: ['.xlsx', '.xlsm', '.xls', '.ods', '.csv', '.tsv', '.txt'], default: '*/*' });

async function readPicked(picked) {
  try {
    checkFileSize(pickedSize(picked));
    return { name: picked.name, bytes: await pickedBytes(picked) };
  } finally {
    forgetPicked(picked);
  }
}

async function pickBytes() {
  try {
    const [picked] = (await getDocumentAsync({ type: TYPES })).assets ?? [];
    return picked ? await readPicked(picked) : null;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(422, 'file_unavailable', {}, error);
  }
}

/** Lets the person choose a file, and opens it. Gives null if they choose none. */
export async function pickFile() {
  const picked = await pickBytes();
  return picked && { id: randomUUID(), name: picked.name, sheets: await openFile(picked.bytes) };
}
