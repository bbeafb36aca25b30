import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/utils/connection';
import { api } from '@/utils/supabase';
import { createChangeFeed } from './changeFeed';
import { createOutbox } from './outbox/createOutbox';
import { releaseItem, sendItem } from './outbox/senders';
import { personKey } from './queries';
import { createQueryClient, storedCacheOf } from './queryCache';
import { createRemembered } from './remembered';

const Context = createContext(null);

export const useUserScope = () => useContext(Context);
export const useUser = () => useUserScope().user;

function createScope(user) {
  const queryClient = createQueryClient();
  const feed = createChangeFeed({ queryClient, api, userId: user.id });
  const outbox = createOutbox({
    storage: AsyncStorage,
    userId: user.id,
    newId: randomUUID,
    send: (item) => sendItem(api, item),
    settle: (item) => feed.sync(item.projectId),
    release: releaseItem,
  });
  return { user, queryClient, feed, outbox, remembered: createRemembered(user.id), ...storedCacheOf(user.id) };
}

function WhenRestored({ children }) {
  return useIsRestoring() ? null : children;
}

/** One person's cache, change feed and outbox. Key it by their id, so that the next person starts with their own. */
export function UserScope({ user, children }) {
  const [scope] = useState(() => createScope(user));
  const [loading, setLoading] = useState({ done: false });

  useEffect(() => {
    const { outbox, remembered, queryClient } = scope;
    Promise.all([outbox.start(), remembered.load()]).then(
      () => setLoading({ done: true }),
      (error) => setLoading({ error }),
    );
    const stopReconnect = onReconnect(() => {
      outbox.flush();
      queryClient.invalidateQueries({ queryKey: personKey() }, { cancelRefetch: false });
    });
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') outbox.flush();
    });
    return () => {
      outbox.stop();
      stopReconnect();
      appState.remove();
    };
  }, [scope]);

  if (loading.error) throw loading.error;
  return (
    <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persist}>
      <Context value={scope}>
        <WhenRestored>{loading.done && children}</WhenRestored>
      </Context>
    </PersistQueryClientProvider>
  );
}
