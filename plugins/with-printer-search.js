const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'].map(
  (name) => `android.permission.${name}`,
);
const ANDROID_11 = '30';

/**
 * Android 11 and earlier allow a Bluetooth search only with the location permission. react-native-ble-manager declares
 * it for every version, and its own plugin adds a capped copy beside that one instead of replacing it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !LOCATION.includes($['android:name'])),
      ...LOCATION.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': ANDROID_11, 'tools:node': 'replace' },
      })),
    ];
    return mod;
  });
