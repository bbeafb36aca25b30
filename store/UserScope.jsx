import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { outboxPrefix } from '@/constants/storageKeys';
import { onReconnect } from '@/utils/connection';
import { onChangeInOtherTab } from '@/utils/otherTabs';
import { api } from '@/utils/supabase';
import { createChangeFeed } from './changeFeed';
import { forgetDownloads } from './forgetDownloads';
import { createOutbox } from './outbox/createOutbox';
import { noteLateLanding } from './outbox/lateLandings';
import { releaseItem, sendItem, settleItem } from './outbox/senders';
import { personKey } from './queries';
import { createQueryClient } from './queryClient';
import { createRemembered } from './remembered';
import { createStoredCache } from './storedCache';

const Context = createContext(null);

export const useUserScope = () => useContext(Context);
export const useUser = () => useUserScope().user;

function createScope(user) {
  const queryClient = createQueryClient();
  const feed = createChangeFeed({ queryClient, api, userId: user.id });
  const cache = createStoredCache({
    storage: AsyncStorage,
    userId: user.id,
    queryClient,
    forgetFiles: forgetDownloads,
  });
  const remembered = createRemembered(user.id);
  const outbox = createOutbox({
    storage: AsyncStorage,
    userId: user.id,
    newId: randomUUID,
    send: (item) => sendItem(api, item),
    async settle(item) {
      await settleItem(item, { feed, queryClient });
      await noteLateLanding(remembered, item);
    },
    release: releaseItem,
    makeRoom: cache.drop,
  });
  return { user, queryClient, feed, outbox, remembered, cache };
}

/** One person's cache, change feed and outbox. Key it by their id, so that the next person starts with their own. */
export function UserScope({ user, children }) {
  const [scope] = useState(() => createScope(user));
  const [loading, setLoading] = useState({ done: false });

  useEffect(() => {
    const { user, outbox, remembered, cache, queryClient } = scope;
    let stopped = false;
    // The outbox comes last: what it sends is followed by a poll, which needs the stored cursor.
    Promise.all([cache.start(), remembered.load()])
      .then(() => stopped || outbox.start())
      .then(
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
      else cache.save();
    });
    const stopTabs = onChangeInOtherTab(outboxPrefix(user.id), outbox.reload);
    return () => {
      stopped = true;
      outbox.stop();
      cache.stop();
      stopTabs();
      stopReconnect();
      appState.remove();
    };
  }, [scope]);

  if (loading.error) throw loading.error;
  return (
    <QueryClientProvider client={scope.queryClient}>
      <Context value={scope}>{loading.done && children}</Context>
    </QueryClientProvider>
  );
}
