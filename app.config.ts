import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const NAVY = '#0F1B3D';
const applicationId = process.env.APPLICATION_ID ?? 'app.lampwright';

/** AsyncStorage on Android holds 6 MB by default, less than the offline cache's budget. */
const withLargeAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Lampwright',
  slug: 'lampwright',
  scheme: 'lampwright',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: applicationId,
    // A backup would copy the write queue and cached records off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Lampwright shows the assets around you and records where you add one.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lampwright takes photos of the work that you record.',
        photosPermission: 'Lampwright attaches the photos that you choose to a work record.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true },
  extra: { apiBaseUrl: process.env.API_BASE_URL?.replace(/\/+$/, '') || undefined },
};

export default withLargeAsyncStorage(config);
