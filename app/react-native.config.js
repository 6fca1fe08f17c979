const { ios, android } = require('./app.config.js');

// Firebase is autolinked even without its plugins, and then stops the app at launch.
const platforms = {
  ...(ios.googleServicesFile ? {} : { ios: null }),
  ...(android.googleServicesFile ? {} : { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
