import { SESSION_KEY } from '../../constants/storageKeys.js';

/** A browser of its own in which the person is already signed in. Give no person for one that is signed out. */
export async function openAs(browser, person, options) {
  const localStorage = person ? [{ name: SESSION_KEY, value: JSON.stringify(person.session) }] : [];
  const context = await browser.newContext({
    // Calls that pass through a service worker cannot be held back by a test.
    serviceWorkers: 'block',
    ...options,
    storageState: { cookies: [], origins: [{ origin: options.baseURL, localStorage }] },
  });
  return context.newPage();
}
