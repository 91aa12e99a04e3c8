import { Linking, Platform } from 'react-native';

/** Each function rejects when the phone has no app for it. */
export default {
  openUrl: (url) => Linking.openURL(url),
  openDialler: (phone) => Linking.openURL(`tel:${phone}`),
  openDirections: ({ lat, lng }) =>
    Linking.openURL(Platform.select({ ios: `maps://?daddr=${lat},${lng}`, android: `geo:0,0?q=${lat},${lng}` })),
  openSettings: () => Linking.openSettings(),
};
