const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Expo's template gives Gradle 512 MB of Metaspace, which the lint step of a release build uses up.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    );
    return mod;
  });
