const { existsSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const permissionPrompts = require('./permissionPrompts.json');

const APP_ID = 'app.tryonstyling';
const PAGE_COLOR = '#FCFAF7';
const ACCENT_COLOR = '#F4C753';

const ifPresent = (file) => (existsSync(path.join(__dirname, file)) ? file : undefined);
const iosFirebaseFile = ifPresent('./GoogleService-Info.plist');
const androidFirebaseFile = ifPresent('./google-services.json');
const hasFirebase = Boolean(iosFirebaseFile ?? androidFirebaseFile);

// These plugins fail a prebuild that has no Firebase files.
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const prompts = permissionPrompts.en;

module.exports = {
  name: 'Try-On',
  slug: 'tryon-styling',
  version,
  // Google's sign-in returns to the second.
  scheme: ['tryonstyling', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(permissionPrompts).map(([code, ios]) => [code, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    googleServicesFile: iosFirebaseFile,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: { foregroundImage: './assets/adaptiveIcon.png', backgroundColor: ACCENT_COLOR },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE_COLOR },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-secure-store',
    'expo-web-browser',
    'expo-apple-authentication',
    'expo-notifications',
    'expo-sharing',
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: prompts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};
