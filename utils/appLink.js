import { createURL } from 'expo-linking';

/** A link into the app to give to other people: on the web build if its address is set, or else on this app's own. */
export function appLink(path) {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL?.trim().replace(/\/+$/, '');
  return webUrl ? `${webUrl}/${path}` : createURL(path);
}
