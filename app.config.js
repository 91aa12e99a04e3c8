const PANEL_COLOR = '#071A3D';
const APPLICATION_ID = 'in.thikana.app';

module.exports = {
  name: 'Thikana',
  slug: 'thikana',
  scheme: 'thikana',
  version: require('./package.json').version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: PANEL_COLOR },
  },
  plugins: [['expo-splash-screen', { image: './assets/logo.png', imageWidth: 240, backgroundColor: PANEL_COLOR }]],
};
