const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A scanner that works as a keyboard may also count as arrow keys. Android would then start the app's screens over each
 * time that it wakes or sleeps, since Expo's template covers only a change of keyboard.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
