const { withAndroidManifest } = require('expo/config-plugins');

/** Stops an Android native build that has no key, because its map would crash on the phone. */
module.exports = function withMapKeyCheck(config, { androidGoogleMapsApiKey }) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!androidGoogleMapsApiKey) throw new Error('GOOGLE_MAPS_API_KEY must be set to build the Android app');
    return manifestConfig;
  });
};
