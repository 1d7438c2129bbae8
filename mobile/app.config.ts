import type { ExpoConfig } from 'expo/config';

import colors from '@rumfa/contract/core/colors.json';

const APPLICATION_ID = 'ng.rumfa.merchant';

/** Increment for each upload to a store. */
const BUILD_NUMBER = 1;

/** Google Maps crashes an Android build that has no key, and draws a blank map with an invalid one. */
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || 'not-set';

if (process.env.NODE_ENV === 'production') {
  const errors = [
    !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://') &&
      'EXPO_PUBLIC_API_URL must be an https URL.',
    !process.env.GOOGLE_MAPS_API_KEY && 'GOOGLE_MAPS_API_KEY must be set.',
  ].filter(Boolean);
  if (errors.length > 0) throw new Error(`Cannot build a release. ${errors.join(' ')}`);
}

const config: ExpoConfig = {
  name: 'Rumfa',
  slug: 'rumfa',
  scheme: 'rumfa',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.canvas,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription:
        'Rumfa adds your QR code to your photos when you choose to save it there.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The offline cache holds customers' names and addresses, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.brand,
    },
    // Added by the project template, expo-notifications and NetInfo, for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  updates: { enabled: false },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-video',
    'expo-web-browser',
    'react-native-compressor',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: colors.brand },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: colors.brand }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Rumfa uses the photos and videos that you choose for your business, products, reels and chats.',
        cameraPermission:
          'Rumfa uses the camera when you take a photo for your business, a product or a chat.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rumfa uses your location to put your branch on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
