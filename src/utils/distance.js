const EARTH_RADIUS_METERS = 6371000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{ lat, lng }` points, in metres. */
export function measureDistance(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** "650 m", "1.8 km" or "24 km". */
export function formatDistance(meters) {
  const roundedMeters = Math.round(meters / 50) * 50;
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  return `${Number((meters / 1000).toFixed(meters < 10000 ? 1 : 0))} km`;
}
