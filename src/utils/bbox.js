/** A bbox is `[south, west, north, east]` in degrees. Zooms are those of 256-point XYZ tiles. */

const TILE_POINTS = 256;
const MAX_LATITUDE = 85;
const MAX_LONGITUDE = 180;
const DECIMAL_COUNT = 6;
// A target zoom is exact on a map this wide, and shows the same ground on any other.
const REFERENCE_WIDTH = 390;
// A target is this much wider than it is high, so that its width decides the zoom on a map of any shape.
const TARGET_ASPECT_RATIO = 4;
// As a part of the viewport's width.
const CAMERA_TOLERANCE = 0.01;

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
export const INDIA_BBOX = [6, 66.5, 36, 98.5];

function clampDegrees(degrees, limit) {
  return Number(Math.max(-limit, Math.min(limit, degrees)).toFixed(DECIMAL_COUNT));
}

/** The part of a viewport that the API accepts. A map that is panned around the world reports longitudes past 180. */
export function normalizeBbox([south, west, north, east]) {
  const longitudeOffset = 360 * Math.round((west + east) / 2 / 360);
  return [
    clampDegrees(south, MAX_LATITUDE),
    clampDegrees(west - longitudeOffset, MAX_LONGITUDE),
    clampDegrees(north, MAX_LATITUDE),
    clampDegrees(east - longitudeOffset, MAX_LONGITUDE),
  ];
}

export function getCenter([south, west, north, east]) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function containsPoint([south, west, north, east], { lat, lng }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** True when two viewports share their centre and zoom, though one may be shorter, as it is above the keyboard. */
export function isSameCamera(first, second) {
  const tolerance = (first[3] - first[1]) * CAMERA_TOLERANCE;
  const differences = [first[1] - second[1], first[3] - second[3], getCenter(first).lat - getCenter(second).lat];
  return differences.every((difference) => Math.abs(difference) <= tolerance);
}

/** The zoom at which `bbox` fills a map that is `width` points wide. */
export function measureZoom([, west, , east], width) {
  return Math.log2((360 * width) / (TILE_POINTS * (east - west)));
}

/** A camera target that shows a point at `zoom`, on a map that is `width` points wide. */
export function buildBboxAround({ lat, lng }, zoom, width = REFERENCE_WIDTH) {
  const clampedZoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
  const halfWidth = (180 * width) / (TILE_POINTS * 2 ** clampedZoom);
  const halfHeight = halfWidth / TARGET_ASPECT_RATIO;
  return normalizeBbox([lat - halfHeight, lng - halfWidth, lat + halfHeight, lng + halfWidth]);
}

/** The smallest bbox that holds every point. */
export function encloseAll(points) {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return [Math.min(...latitudes), Math.min(...longitudes), Math.max(...latitudes), Math.max(...longitudes)];
}

/** The Web Mercator position at `zoom`, in points from the world's north-west corner. */
export function projectPoint({ lat, lng }, zoom) {
  const worldSize = TILE_POINTS * 2 ** zoom;
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return { x: worldSize * (lng / 360 + 0.5), y: worldSize * (0.5 - mercatorY / (2 * Math.PI)) };
}
