const { isFirebaseEnabled } = require('./config/firebase');

// Autolinking adds an iOS build phase that fails without a Firebase configuration, even when the plugins are omitted.
const notLinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: isFirebaseEnabled
    ? {}
    : { '@react-native-firebase/app': notLinked, '@react-native-firebase/crashlytics': notLinked },
};
