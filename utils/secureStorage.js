import * as SecureStore from 'expo-secure-store';
import { inPieces } from './inPieces';

// Readable while the phone is locked, so that a refresh in a pocket does not look like a lost session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The keychain may refuse a value of 2,048 bytes, and a session is about that size.
export const secureStorage = inPieces(
  {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  },
  2000,
);
