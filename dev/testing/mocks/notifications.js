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
    getDevicePushTokenAsync: async () => ({ type: require('react-native').Platform.OS, data: phone.token }),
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
