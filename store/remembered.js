import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { rememberedPrefix } from '@/constants/storageKeys';
import { readPrefixed } from '@/utils/readPrefixed';

/** What this device remembers for one person, such as their last project. Never their unsent work. */
export function createRemembered(userId) {
  const prefix = rememberedPrefix(userId);
  const store = createStore(() => ({}));

  return {
    store,
    load: async () => store.setState(Object.fromEntries(await readPrefixed(AsyncStorage, prefix))),
    get: (key) => store.getState()[key],
    /** Undefined forgets the key. On a full disk the value lasts until the app closes. */
    set(key, value) {
      store.setState({ [key]: value });
      const saving =
        value === undefined
          ? AsyncStorage.removeItem(prefix + key)
          : AsyncStorage.setItem(prefix + key, JSON.stringify(value));
      return saving.catch(() => {});
    },
  };
}
