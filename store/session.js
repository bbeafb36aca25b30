import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { SESSION_KEY } from '@/constants/storageKeys';
import { onChangeInOtherTab } from '@/utils/otherTabs';
import { secureStorage } from '@/utils/secureStorage';
import { pause } from '@/utils/pause';
import { api } from '@/utils/supabase';

const SIGN_OUT_WAIT_MS = 3000;

/** `user` is undefined until storage has been read, then null or `{ id, email }`. */
export const useSession = create(() => ({ user: undefined }));

function setUser(user) {
  const known = useSession.getState().user;
  if (known !== undefined && known?.id === user?.id) return;
  useSession.setState({ user: user ? { id: user.id, email: user.email } : null });
}

// From storage, not from getSession: with no signal and an old token, that answers late and with nothing.
const readStoredUser = () =>
  secureStorage
    .getItem(SESSION_KEY)
    .then((stored) => JSON.parse(stored)?.user)
    .catch(() => null);

/** Follows the session for as long as the app runs. Gives the function that stops it. */
export function watchSession() {
  const { auth } = api.client;

  readStoredUser().then((user) => useSession.getState().user === undefined && setUser(user));
  // The SDK tells other tabs only of a sign-out that reached the server.
  const stopTabs = onChangeInOtherTab(SESSION_KEY, () => readStoredUser().then(setUser));

  const { data } = auth.onAuthStateChange((event, session) => {
    if (session || event === 'SIGNED_OUT') setUser(session?.user);
  });
  // A browser's client follows its tab by itself.
  const appState = AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'web') return;
    if (state === 'active') auth.startAutoRefresh();
    else auth.stopAutoRefresh();
  });

  return () => {
    data.subscription.unsubscribe();
    stopTabs();
    appState.remove();
  };
}

export async function sendCode(email) {
  const { error } = await api.client.auth.signInWithOtp({ email });
  if (error) throw error;
}

export async function verifyCode(email, token) {
  const { error } = await api.client.auth.verifyOtp({ email, token, type: 'email' });
  if (error) throw error;
}

/** Signs out of this device alone, with or without a signal. */
export async function signOut() {
  const patience = pause(SIGN_OUT_WAIT_MS);
  await Promise.race([api.client.auth.signOut({ scope: 'local' }), patience]);
  await secureStorage.removeItem(SESSION_KEY);
  setUser(null);
}
