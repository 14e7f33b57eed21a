import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'com.voltdeck.app';
const DARK_BACKGROUND = '#0a0b14';
const LIGHT_BACKGROUND = '#f6f6fc';

const USAGE_DESCRIPTIONS = {
  en: {
    NSBluetoothAlwaysUsageDescription:
      'Voltdeck uses Bluetooth to find your scooter, show its live values and lock it.',
    NSFaceIDUsageDescription: 'Voltdeck uses Face ID before it shows your saved scooter code.',
  },
  de: {
    NSBluetoothAlwaysUsageDescription:
      'Voltdeck nutzt Bluetooth, um deinen Roller zu finden, seine Live-Werte anzuzeigen und ihn zu sperren.',
    NSFaceIDUsageDescription:
      'Voltdeck nutzt Face ID, bevor dein gespeicherter Roller-Code angezeigt wird.',
  },
};

const config: ExpoConfig = {
  name: 'Voltdeck',
  slug: 'voltdeck',
  scheme: 'voltdeck',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, de: { ios: USAGE_DESCRIPTIONS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...USAGE_DESCRIPTIONS.en },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Expo's template and modules declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    'expo-local-authentication',
    // Its data extraction rules keep app data out of device-to-device transfers, which ignore
    // `allowBackup` from Android 12 on.
    'expo-secure-store',
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['react-native-ble-plx', { modes: ['central'], neverForLocation: true }],
    './plugins/withDatabaseBackupExclusion',
  ],
};

export default config;
