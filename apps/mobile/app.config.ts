import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.glomera.mobile';
// Copies of the palette's: Expo cannot load another TypeScript file from here.
const BRAND = '#175C50';
const BRAND_DARK = '#12302A';

const permissions = {
  en: {
    NSCameraUsageDescription: 'Glomera uses the camera to photograph your scans and lab reports.',
    NSPhotoLibraryUsageDescription: 'Glomera attaches the photos you choose to results and chat.',
    NSFaceIDUsageDescription: 'Glomera uses Face ID to keep your records locked.',
  },
  ru: {
    NSCameraUsageDescription: 'Камера нужна, чтобы фотографировать снимки и бланки анализов.',
    NSPhotoLibraryUsageDescription: 'Выбранные фото прикрепляются к анализам и сообщениям.',
    NSFaceIDUsageDescription: 'Face ID защищает ваши записи от посторонних.',
  },
};

const config: ExpoConfig = {
  name: 'Glomera',
  slug: 'glomera',
  scheme: 'glomera',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: {
      ios: { CFBundleDisplayName: 'Glomera', ...permissions.en },
      android: { app_name: 'Glomera' },
    },
    ru: {
      ios: { CFBundleDisplayName: 'Гломера', ...permissions.ru },
      android: { app_name: 'Гломера' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    // A restored database would be unreadable: its key never leaves the old phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    // Without these, Android 12 and later may delay a reminder.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    // expo-screen-capture wants this to detect screenshots, which the app does not do.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: BRAND,
        dark: { backgroundColor: BRAND_DARK },
      },
    ],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: permissions.en.NSFaceIDUsageDescription },
    ],
    ['expo-local-authentication', { faceIDPermission: permissions.en.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.en.NSCameraUsageDescription,
        photosPermission: permissions.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
  ],
};

export default config;
