import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { PUSH_HOLDERS_KEY } from '@/constants/storageKeys';
import { push } from '@/gateways/push';
import { useSession } from '@/store/session';
import { onReconnect } from '@/utils/connection';
import { inTurn } from '@/utils/inTurn';
import { secureStorage } from '@/utils/secureStorage';
import { pause } from '@/utils/pause';
import { api, apiWithoutSession } from '@/utils/supabase';

const RELEASE_WAIT_MS = 3000;
const RELEASE_RETRY_MS = 30_000;

// In turn, so that a registration which is still on its way cannot land after the release.
const tellServer = inTurn();
let holderId = null;

/** For each person whom the server may take for this device's holder, by id, the key that ends that. */
const readHolders = async () => JSON.parse(await secureStorage.getItem(PUSH_HOLDERS_KEY)) ?? {};
const saveHolders = (holders) => secureStorage.setItem(PUSH_HOLDERS_KEY, JSON.stringify(holders));

/** Stored before it is sent, since a call whose answer is lost may still have landed. */
async function releaseKeyOf(userId) {
  const holders = await readHolders();
  if (holders[userId]) return holders[userId];
  const key = randomUUID();
  await saveHolders({ ...holders, [userId]: key });
  return key;
}

async function register(userId) {
  const device = await push.register(userId);
  if (!device || holderId !== userId) return;
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  await tellServer(async () =>
    api.rpc('register_push_token', { ...device, locale, release_key: await releaseKeyOf(userId) }),
  );
}

async function releaseAllBut(userId) {
  const holders = await readHolders();
  for (const formerId of Object.keys(holders).filter((id) => id !== userId)) {
    await apiWithoutSession().invoke('release-device', { release_key: holders[formerId] });
    delete holders[formerId];
    await saveHolders(holders);
  }
}

/** Runs a task now, and at each return to the front and each reconnect. Gives the function that stops. */
function atEachChance(task) {
  task();
  const stopReconnect = onReconnect(task);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && task());
  return () => {
    stopReconnect();
    appState.remove();
  };
}

/** Keeps this device's token with the person, since the system may change it. Gives the function that stops. */
export function holdPushToken(userId) {
  holderId = userId;
  const stop = atEachChance(() => register(userId).catch(() => {}));
  return () => {
    holderId = null;
    stop();
    if (useSession.getState().user === null) push.unregister().catch(() => {});
  };
}

/** Takes the token from whoever is no longer signed in, however their session ended. Gives the function that stops. */
export function releaseFormerHolders() {
  let retry;
  let stopped = false;
  async function release() {
    if (useSession.getState().user === undefined) return;
    await tellServer(() => releaseAllBut(useSession.getState().user?.id)).catch(() => {
      // The sign-in screen makes no calls, so nothing else might notice that the signal is back.
      clearTimeout(retry);
      if (!stopped) retry = setTimeout(release, RELEASE_RETRY_MS);
    });
  }
  const stops = [atEachChance(release), useSession.subscribe(release)];
  return () => {
    stopped = true;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
  };
}

/** Takes the token from the person who is signing out, before they can close the app. It never throws, or waits long. */
export async function releasePushToken() {
  holderId = null;
  const patience = pause(RELEASE_WAIT_MS);
  await Promise.race([tellServer(() => releaseAllBut(null)).catch(() => {}), patience]);
}
