import { buildBboxAround, encloseAll, getCenter, MAX_ZOOM, measureZoom, projectPoint } from '../../utils/bbox';
import clusterListings from './clusterListings';

/** A `viewport` is `{ bbox, width, height }`, with its size in points. */

const ZOOM_STEP = 0.125;
// A pan changes the measured zoom by a rounding error, which must not cross a step.
const ZOOM_TOLERANCE = 0.02;
// The part of the map that an opened cluster fills.
const CLUSTER_FILL = { width: 0.7, height: 0.45 };

/** The zoom, rounded down to a step so that markers regroup only when it really changes. */
export function getSteppedZoom({ bbox, width }) {
  return Math.min(MAX_ZOOM, Math.floor((measureZoom(bbox, width) + ZOOM_TOLERANCE) / ZOOM_STEP) * ZOOM_STEP);
}

export function buildZoomTarget(viewport, zoomChange) {
  return buildBboxAround(getCenter(viewport.bbox), Math.round(getSteppedZoom(viewport)) + zoomChange, viewport.width);
}

/** The camera target that spreads a cluster out, or null when no zoom can split it. */
export function buildClusterTarget(viewport, listings) {
  const currentZoom = getSteppedZoom(viewport);
  if (currentZoom === MAX_ZOOM || clusterListings(listings, MAX_ZOOM).length === 1) return null;

  const bbox = encloseAll(listings);
  const [south, west, north, east] = bbox;
  const southWest = projectPoint({ lat: south, lng: west }, 0);
  const northEast = projectPoint({ lat: north, lng: east }, 0);
  const scale = Math.min(
    (viewport.width * CLUSTER_FILL.width) / (northEast.x - southWest.x),
    (viewport.height * CLUSTER_FILL.height) / (southWest.y - northEast.y),
  );
  const zoom = Math.floor(Math.max(Math.log2(scale), currentZoom + 1));
  return buildBboxAround(getCenter(bbox), zoom, viewport.width);
}

/** The camera target that brings `point` out from the `covered` top and bottom, or null when it is in view. */
export function buildRevealTarget({ bbox, width, height }, point, covered) {
  const [south, west, north, east] = bbox;
  const y = (height * (north - point.lat)) / (north - south);
  const top = covered.top;
  const bottom = height - covered.bottom;
  const isInsideWidth = point.lng > west && point.lng < east;
  if (isInsideWidth && y > top && y < bottom) return null;

  const latitudeOffset = ((north - south) * ((top + bottom - height) / 2)) / height;
  const center = { lat: point.lat + latitudeOffset, lng: isInsideWidth ? getCenter(bbox).lng : point.lng };
  return buildBboxAround(center, measureZoom(bbox, width), width);
}
