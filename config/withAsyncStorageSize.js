const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises Android's 6 MB limit on the AsyncStorage database, which holds the cache, the drafts and the write queue.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
