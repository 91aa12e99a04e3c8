const readPosition = () => new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));

export default {
  hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  // A browser asks for the permission when the position is first read.
  requestPermission: () =>
    readPosition().then(
      () => true,
      (error) => error.code !== error.PERMISSION_DENIED,
    ),
  async getPosition() {
    const { coords } = await readPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
