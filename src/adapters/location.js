import * as Location from 'expo-location';

const LAST_POSITION_LIMITS = { maxAge: 60000, requiredAccuracy: 100 };

export default {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  /** Resolves to `{ lat, lng }`, and rejects when location services are off. It has no timeout. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(LAST_POSITION_LIMITS)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
