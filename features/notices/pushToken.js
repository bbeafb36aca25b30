import { AppState } from 'react-native';
import { push } from '@/gateways/push';
import { useSession } from '@/store/session';
import { onReconnect } from '@/utils/connection';
import { inTurn } from '@/utils/inTurn';
import { api } from '@/utils/supabase';

const RELEASE_WAIT_MS = 3000;

// In turn, so that a registration which is still on its way cannot land after the release.
const tellServer = inTurn();
let holderId = null;
let heldToken = null;

async function register(userId) {
  const device = await push.register(userId);
  if (!device || holderId !== userId) return;
  heldToken = device.token;
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  await tellServer(() => api.rpc('register_push_token', { ...device, locale }));
}

/** Keeps this device's token with the person, since the system may change it. Gives the function that stops. */
export function holdPushToken(userId) {
  holderId = userId;
  // A failure is mended at the next start, return to the front or reconnect.
  const renew = () => register(userId).catch(() => {});
  renew();
  const stopReconnect = onReconnect(renew);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && renew());
  return () => {
    holderId = null;
    stopReconnect();
    appState.remove();
    // Covers a sign-out that the server did not hear of: the gateway then reports the token dead.
    if (useSession.getState().user === null) push.unregister().catch(() => {});
  };
}

/** Takes this device's token from the person who is signing out. It never throws, and never waits long. */
export async function releasePushToken() {
  const token = heldToken;
  holderId = null;
  heldToken = null;
  if (!token) return;
  const patience = new Promise((resolve) => setTimeout(resolve, RELEASE_WAIT_MS));
  await Promise.race([tellServer(() => api.rpc('release_push_token', { token })).catch(() => {}), patience]);
}
