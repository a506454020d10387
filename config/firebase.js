const { existsSync } = require('node:fs');
const path = require('node:path');

/**
 * @param {string | undefined} configuredPath
 * @param {string} defaultName
 * @returns {string | undefined}
 */
function findConfigFile(configuredPath, defaultName) {
  const defaultPath = path.join(__dirname, '..', defaultName);
  // A configured path is returned unchecked, so that a wrong one fails the build.
  return configuredPath ?? (existsSync(defaultPath) ? defaultPath : undefined);
}

const firebaseConfigFiles = {
  android: findConfigFile(process.env.GOOGLE_SERVICES_JSON, 'google-services.json'),
  ios: findConfigFile(process.env.GOOGLE_SERVICES_PLIST, 'GoogleService-Info.plist'),
};

const isFirebaseEnabled = Boolean(firebaseConfigFiles.android ?? firebaseConfigFiles.ios);

module.exports = { firebaseConfigFiles, isFirebaseEnabled };
