import { keychain } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

test('a 5,000-byte session and then a shorter one read back equal, and signing out leaves no piece', async () => {
  for (const session of ['é'.repeat(2500), 'Zoë 🏗'.repeat(100)]) {
    await secureStorage.setItem('session', session);
    expect(await secureStorage.getItem('session')).toBe(session);
  }
  await secureStorage.removeItem('session');
  expect(keychain.values.size).toBe(0);
});
