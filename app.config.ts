import type { ExpoConfig } from 'expo/config';

import { firebaseConfigFiles, isFirebaseEnabled } from './config/firebase';
import permissionTexts from './config/permissionTexts.json';
import { version } from './package.json';

const APPLICATION_ID = process.env.APP_IDENTIFIER ?? 'com.crewday.app';
const BRAND_COLOR = '#375DFB';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

// These plugins write the same Info.plist keys, so each receives the same text.
const cameraPermission = permissionTexts.en.NSCameraUsageDescription;
const microphonePermission = permissionTexts.en.NSMicrophoneUsageDescription;
const photosPermission = permissionTexts.en.NSPhotoLibraryUsageDescription;

if (!isFirebaseEnabled) {
  console.warn('Crashlytics is disabled: neither google-services.json nor GoogleService-Info.plist was found.');
}

const config: ExpoConfig = {
  name: 'Crewday',
  slug: 'crewday',
  scheme: 'crewday',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, ko: { ios: permissionTexts.ko } },
  extra: { isFirebaseEnabled },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseConfigFiles.ios,
    config: { usesNonExemptEncryption: false },
    // Save Image and Save Video in the share sheet require this key.
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseConfigFiles.android,
    // A backup would copy company data to a device that no admin has approved.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-screen-capture declares this to detect screenshots. The app only blocks them.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './config/withoutPushEntitlement',
    ['./config/withAsyncStorageSize', { sizeInMegabytes: 64 }],
    './modules/caller-id/app.plugin.js',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: isDevelopmentBuild },
        // Firebase is resolved through Swift Package Manager, which requires dynamic frameworks.
        ios: isFirebaseEnabled ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-contacts', { contactsPermission: permissionTexts.en.NSContactsUsageDescription }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F6F8FA',
        dark: { backgroundColor: '#161922' },
      },
    ],
    ...(isFirebaseEnabled ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default config;
