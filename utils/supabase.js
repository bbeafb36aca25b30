import { createClient } from '@supabase/supabase-js';
import { createApi } from '#api';
import { SESSION_KEY } from '@/constants/storageKeys';
import { watchedFetch } from './connection';
import { guardSession } from './guardSession';
import { secureStorage } from './secureStorage';
import { missingSettings, settings } from './settings';

// Realtime is not used, and its default transport throws where there is no WebSocket.
const realtime = { transport: class {} };

function connect() {
  return createClient(settings.url, settings.key, {
    auth: { storage: secureStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: guardSession(watchedFetch, settings.key, () => api.client.auth.refreshSession()) },
    realtime,
  });
}

/** Null without settings, when the app shows only the screen that names them. */
export const api = missingSettings.length ? null : createApi(connect());

/** For what a phone still has to say after its session has ended. `api` holds such calls back. */
export const apiWithoutSession = () =>
  createApi(
    createClient(settings.url, settings.key, {
      accessToken: async () => null,
      global: { fetch: watchedFetch },
      realtime,
    }),
  );
