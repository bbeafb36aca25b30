import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Once asking for the token has failed, as with no signal, expo-notifications repeats that failure until the app
// restarts. The system tries again by itself, and announces the token that it gets.
let announced = null;
Notifications.addPushTokenListener((device) => (announced = device));

/** Android asks for no permission until there is a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('notices', {
    name: 'Site notices',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android's status is "denied" before it has ever asked, and its `granted` stays true when Settings turn the app off.
function permissionOf({ granted, status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

const dataOf = (notification) => notification.request.content.data ?? {};

/** @type {import('./pushInterface').PushGateway} */
export const devicePush = {
  // The token is APNs' or FCM's own, and belongs to the device. The server ties it to the person.
  async register() {
    await openChannel();
    const device = await Notifications.getDevicePushTokenAsync().catch(() => announced);
    return device && { token: device.data, platform: device.type };
  },

  async unregister() {
    announced = null;
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
  },

  onReceive(handler) {
    const listener = Notifications.addNotificationReceivedListener((notification) => handler(dataOf(notification)));
    return () => listener.remove();
  },

  onTap(handler) {
    // The system holds the last tap until it is cleared, which carries it over a cold start and a sign-in.
    function take(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(dataOf(response.notification));
    }
    const listener = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => listener.remove();
  },

  getPermission: () => Notifications.getPermissionsAsync().then(permissionOf),

  async askPermission() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  openSettings,
};
