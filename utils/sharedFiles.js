// The files that a phone hands to other apps. They share a folder, so that signing out can clear them all.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '#rules/failures';
import { pause } from './pause';

const SHEET_OPENS_MS = 1000;

export const sharedFolder = () => new Directory(Paths.cache, 'exports');

export function newSharedFile(name) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

const notShared = (cause) => Promise.reject(new Refusal(500, 'not_shared', {}, cause));

/** Waits only for a failure to open, because iOS never answers when someone picks an app and then cancels there. */
export const openShareSheet = (file, mimeType) =>
  Promise.race([shareAsync(file.uri, { mimeType }).catch(notShared), pause(SHEET_OPENS_MS)]);
