import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const appId = 'app.paperlessbilling';
const green = '#0B5D3B';
const emblem = './assets/adaptive-icon.png';
const cameraPermission =
  'Paperless Billing uses the camera to read labels, price lists and barcodes, and to photograph your payment QR.';
const photosPermission =
  'Paperless Billing uses the photo you choose as your payment QR, logo or signature, or to read a price list.';
const savePhotoPermission =
  'Paperless Billing adds the picture of a bill to your photos when you choose Save Image.';
const faceIDPermission = 'Paperless Billing uses Face ID to unlock the app, if you turn on App lock.';
const bluetoothPermission = 'Paperless Billing uses Bluetooth to print on your receipt printer.';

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
    adaptiveIcon: { foregroundImage: emblem, backgroundColor: green },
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
    infoPlist: {
      LSApplicationQueriesSchemes: ['whatsapp'],
      NSBluetoothAlwaysUsageDescription: bluetoothPermission,
      // The share sheet's Save Image runs as the app, which iOS ends if this is missing.
      NSPhotoLibraryAddUsageDescription: savePhotoPermission,
    },
  },
  web: { output: 'single', lang: 'en-IN' },
  // Set by the browser's build alone.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { root: 'src/app' }],
    ['expo-splash-screen', { image: emblem, imageWidth: 240, backgroundColor: green }],
    // Apple Vision, without ML Kit's pods. See react-native.config.js.
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-build-properties',
      {
        android: {
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          // Compresses the native libraries, which are most of the APK.
          useLegacyPackaging: true,
          // Android 11 and later hide every app that is not named here.
          manifestQueries: {
            // expo-camera looks for the Play Store before it reads a QR from a picture.
            package: ['com.whatsapp', 'com.whatsapp.w4b', 'com.android.vending'],
            intent: [{ action: 'VIEW', data: { scheme: 'whatsapp' } }],
          },
        },
        // An app that is built with Xcode 27 does not start without it.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/with-gradle-memory',
    './plugins/with-keyboard-scanner',
    './plugins/with-offline-release',
    './plugins/with-printer-search',
    './plugins/with-true-colours',
  ],
};

export default config;
