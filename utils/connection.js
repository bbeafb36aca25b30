import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const CALL_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

// NetInfo would otherwise call a Google address. How our own calls fare says more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnection = create(() => ({ online: true }));
export const useIsOnline = () => useConnection((state) => state.online);

function report(online) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

NetInfo.addEventListener((network) => report(network.isConnected !== false));

/** Gives the function that stops listening. */
export const onReconnect = (listener) => useConnection.subscribe(({ online }) => online && listener());

// Apart from its caller, so that the waiting timer does not keep a call's body in memory.
const abortAfter = (controller, ms) => setTimeout(() => controller.abort(), ms);

/** A fetch that gives up on a silent server, and notes whether calls get through. */
export async function watchedFetch(url, options = {}) {
  const giveUp = new AbortController();
  options.signal?.addEventListener('abort', () => giveUp.abort());
  // Left to run after the headers arrive, because the body can stall too.
  abortAfter(giveUp, String(url).includes('/storage/v1/') ? TRANSFER_TIMEOUT_MS : CALL_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: giveUp.signal });
    // Supabase never answers with a page, but a site's guest Wi-Fi does.
    if (response.headers.get('Content-Type')?.includes('text/html'))
      throw new TypeError('A page came in place of an answer');
    report(true);
    return response;
  } catch (error) {
    if (!options.signal?.aborted) report(false);
    throw error;
  }
}
