import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const appId = 'app.paperlessbilling';
const cameraPermission = 'Paperless Billing uses the camera to photograph your payment QR.';
const photosPermission = 'Paperless Billing uses the photo you choose as your payment QR, logo or signature.';

const config: ExpoConfig = {
  name: 'Paperless Billing',
  slug: 'paperless-billing',
  scheme: 'paperless-billing',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B5D3B' },
    // Android would otherwise copy the shop's database to Google Drive.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: appId,
    infoPlist: { LSApplicationQueriesSchemes: ['whatsapp'] },
  },
  web: { output: 'single', lang: 'en-IN' },
  plugins: [
    ['expo-router', { root: 'src/app' }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-build-properties',
      {
        android: {
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          // Android 11 and later hide every app that is not named here.
          manifestQueries: {
            // expo-camera looks for the Play Store before it reads a QR from a picture.
            package: ['com.whatsapp', 'com.whatsapp.w4b', 'com.android.vending'],
            intent: [{ action: 'VIEW', data: { scheme: 'whatsapp' } }],
          },
        },
      },
    ],
    './plugins/with-offline-release',
  ],
};

export default config;
