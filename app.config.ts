import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Indoor Mapping',
  slug: 'indoor-mapping',
  version,
  scheme: 'indoormapping',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/icon.png',
  ios: { bundleIdentifier: 'org.indoormapping.app' },
  android: {
    package: 'org.indoormapping.app',
    adaptiveIcon: { foregroundImage: './assets/icons/adaptive.png', backgroundColor: '#FC5A03' },
    // A stored route may start at the visitor's position, and a stored map may be restricted.
    allowBackup: false,
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 120, backgroundColor: '#FFFFFF' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is shown on the indoor map while the app is open. It never leaves your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  experiments: { typedRoutes: true },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
