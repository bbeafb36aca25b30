const NIGHT = '#0A0A0F';
const BRAND = '#F67011';
const CAMERA = {
  cameraPermission: 'Gateboard takes photos of loads, laydown areas and tickets for a booking.',
  microphonePermission: false,
};
// The template and the libraries ask for these, for things that the app does not do.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'ACCESS_WIFI_STATE',
  'RECEIVE_BOOT_COMPLETED',
];

export default {
  name: 'Gateboard',
  slug: 'gateboard',
  scheme: 'gateboard',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.gateboard',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.gateboard',
    // Android gives no push token without it.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would carry one person's queue and cache to another phone.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: NIGHT }],
    '@react-native-community/datetimepicker',
    ['expo-camera', { ...CAMERA, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...CAMERA, photosPermission: 'Gateboard adds the photos that you choose to a booking.' }],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: BRAND, defaultChannel: 'notices' }],
  ],
};
