// Runs the whole app with its native twins, against the local stack.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { SESSION_KEY } from '@/constants/storageKeys';
import { useSession } from '@/store/session';
import { secureStorage } from '@/utils/secureStorage';

export { screen };

// Long, because a screen's code is compiled while the first test waits for it.
configure({ asyncUtilTimeout: 90_000 });

// The router's test library installs Reanimated's own mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion = () => true;

// Real answers and polls arrive when they will, so React is not told to expect each inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the app on an empty phone, at a link. Give no person for one who is signed out. */
export async function openApp(person, path) {
  await AsyncStorage.clear();
  if (person) await secureStorage.setItem(SESSION_KEY, JSON.stringify(person.session));
  else await secureStorage.removeItem(SESSION_KEY);
  useSession.setState({ user: undefined });
  // Not renderRouter, whose fake timers would stop the calls to the stack.
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}

/** The last match, because a dialog comes after the screen under it. */
const topmost = async (role, name) => (await screen.findAllByRole(role, { name, disabled: false })).at(-1);

export async function tap(name, role = 'button') {
  fireEvent.press(await topmost(role, name));
}

export async function type(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Taps a button, and gives the file that it puts on the share sheet. */
export async function sharedBy(button) {
  shareAsync.mockClear();
  await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) };
}

/** Opens a date or time row, and answers the platform's picker with 'YYYY-MM-DD' or 'HH:mm'. */
export async function pickClock(label, value) {
  const answer = [{ type: 'set' }, new Date(value.includes(':') ? `2000-01-01T${value}Z` : `${value}T12:00Z`)];
  await tap(new RegExp(`^${label}:`));
  const android = Platform.OS === 'android';
  const picker = android
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => void picker.onChange(...answer));
  if (!android) await tap('Done');
}
