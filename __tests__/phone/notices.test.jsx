import { act, waitFor } from '@testing-library/react-native';
import {
  getDevicePushTokenAsync,
  phone,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { sql } from '@/dev/stack/database';
import { deviceAt, newDevice } from '@/dev/stack/pushes';
import { runSchedule } from '@/dev/stack/scheduledRun';
import { newSite } from '@/dev/stack/sites';
import { openApp, pickClock, screen, tap } from '@/dev/testing/phone';
import { devicePush } from '@/gateways/pushDevice';
import { useConnection } from '@/utils/connection';

// The presets pass for Expo Go, where the app goes without push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// expo-notifications as the app uses it. `phone` is the system's side, for tests to set and to fire.
jest.mock('expo-notifications', () => {
  const events = new (require('node:events'))();
  const notificationOf = ({ data }) => ({ request: { content: { data } } });
  const listenTo = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const phone = {
    token: `fake-${require('node:crypto').randomUUID()}`,
    permission: { granted: false, status: 'denied', canAskAgain: true },
    lastResponse: null,
    announce: (token) => events.emit('token', token),
    receive: (payload) => events.emit('received', notificationOf(payload)),
    tap(payload) {
      phone.lastResponse = { notification: notificationOf(payload) };
      events.emit('response', phone.lastResponse);
    },
  };
  return {
    phone,
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(async () => null),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: require('react-native').Platform.OS, data: phone.token })),
    addPushTokenListener: listenTo('token'),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
    dismissAllNotificationsAsync: async () => {},
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: async () => (phone.permission = { granted: true, status: 'granted', canAskAgain: true }),
    addNotificationReceivedListener: listenTo('received'),
    addNotificationResponseReceivedListener: listenTo('response'),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
  };
});

const holders = () => sql('select user_id, platform from private.push_tokens where token = $1', [phone.token]);

test('an admin turns push on, hears of a booking, reads it, sets the digest and signs out', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('inbox'));
  await screen.findByText('No notices yet');
  await waitFor(async () => expect(await holders()).toEqual([{ user_id: site.admin.id, platform: Platform.OS }]));
  expect(setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');

  await site.book().then(runSchedule);
  const [push] = await deviceAt(phone.token).received();
  act(() => phone.receive(push));
  await screen.findByText('#1 Drywall, level 4');
  expect(phone.permission.granted).toBe(false);
  await tap('Turn on');
  await tap('Mark all read');
  await screen.findByText('Nothing unread');
  expect(phone.permission.granted).toBe(true);

  await tap('Notification settings');
  await tap('Operator notices', 'switch');
  await pickClock('Send at', '06:30');
  const saved = () => site.admin.run((db) => db.from('notification_prefs').select());
  await waitFor(async () => expect(await saved()).toMatchObject([{ operator: false, digest_time: '06:30' }]));

  await tap('Back');
  await tap('More', 'link');
  await tap('Profile');
  await tap('Sign out');
  await screen.findByLabelText('Work e-mail');
  expect(await holders()).toEqual([]);
  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a sign-out with no signal is made good when the signal returns, also after a restart', async () => {
  const site = await newSite();
  await openApp(site.admin, '/profile');
  await waitFor(async () => expect(await holders()).toMatchObject([{ user_id: site.admin.id }]));

  const noSignal = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await tap('Sign out');
  await screen.findByLabelText('Work e-mail');
  screen.unmount();
  await openApp(null, '/');
  await screen.findByLabelText('Work e-mail');
  expect(await holders()).toMatchObject([{ user_id: site.admin.id }]);

  noSignal.mockRestore();
  act(() => useConnection.setState({ online: true }));
  await waitFor(async () => expect(await holders()).toEqual([]));
});

test('a tap that started the app opens Approvals, and is then forgotten', async () => {
  const site = await newSite();
  const device = await newDevice(site.admin);
  await site.book().then(runSchedule);
  phone.tap((await device.received())[0]);
  await openApp(site.admin, '/');
  expect(await screen.findByRole('heading', { name: 'Approvals' })).toBeOnTheScreen();
  expect(phone.lastResponse).toBeNull();
});

test('when asking for the token fails, the one that the system announces later is taken', async () => {
  const noSignal = new Error('Fetching the token failed');
  getDevicePushTokenAsync.mockRejectedValueOnce(noSignal).mockRejectedValueOnce(noSignal);
  expect(await devicePush.register()).toBeNull();
  phone.announce({ type: Platform.OS, data: 'late' });
  expect(await devicePush.register()).toEqual({ token: 'late', platform: Platform.OS });
});
