const { version } = require('./package.json');

const APPLICATION_ID = 'app.thikana.mobile';
const PANEL_COLOR = '#071A3D';
const ACTION_COLOR = '#1769E0';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: 'Thikana',
  slug: 'thikana',
  scheme: 'thikana',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP only to a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: PANEL_COLOR },
    // A backup would copy drafts and threads to a cloud account, and restore the installation id on another phone.
    allowBackup: false,
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // Plugins change the native files in reverse order, so these two act last.
    ['./plugins/withMapKeyCheck', { androidGoogleMapsApiKey }],
    './plugins/withoutPushEntitlement',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 240, backgroundColor: PANEL_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Thikana uses your location only to centre the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Thikana adds the photos that you choose to your listing.',
        cameraPermission: 'Thikana uses the camera to take photos for your listing.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACTION_COLOR }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
  ],
};
