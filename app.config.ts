import type { ExpoConfig } from 'expo/config';

import tokens from './app/theme/tokens.json';

const translatedLocales = ['es', 'fr', 'de', 'it', 'pt', 'pl', 'el'];
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Tapshift',
  slug: 'tapshift',
  scheme: 'tapshift',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // The permission texts below, translated.
  locales: Object.fromEntries(translatedLocales.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: { bundleIdentifier: 'app.tapshift', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.tapshift',
    // Without it, Android 12 and later may delay a reminder.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays, because the image picker needs it for the camera on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // A backup would restore reminders and permission state without the session that they belong to.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: tokens.light.action },
  },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', ...translatedLocales] }],
    // Android draws only the icon's alpha channel.
    ['expo-notifications', { icon: './assets/notification-icon.png', color: tokens.light.action }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: tokens.light.signInStart,
        dark: { backgroundColor: tokens.dark.signInStart },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tapshift reads your location once when you clock in or out, to confirm that you are at the venue.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tapshift uses the camera to add photos to your reports.',
        photosPermission: 'Tapshift lets you choose photos to add to your reports.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
