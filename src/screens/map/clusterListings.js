import Supercluster from 'supercluster';

import { spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { MAX_ZOOM, projectPoint } from '../../utils/bbox';
import { formatShortRupees } from '../../utils/money';

// Supercluster rounds the zoom down, which can double its radius. It must join only markers that would overlap.
const CLUSTER_OPTIONS = { radius: mapSizes.pinHeight / 2, extent: 256, maxZoom: MAX_ZOOM };
const WORLD_BOUNDS = [-180, -90, 180, 90];
// Halos may overlap, and circles may not.
const CLUSTER_SIZE = { width: mapSizes.cluster + spacing.xs, height: mapSizes.cluster + spacing.xs };

/** The width of a rent pin, in points. */
export function measurePinWidth(rent, hasHeart) {
  const label = formatShortRupees(rent);
  // A decimal point is half as wide as a digit.
  const labelWidth = Math.ceil((label.length - (label.includes('.') ? 0.5 : 0)) * mapSizes.pinCharacter);
  return labelWidth + 2 * mapSizes.pinPadding + (hasHeart ? mapSizes.pinHeart : 0);
}

function buildGroup(listings, zoom) {
  const average = (field) => listings.reduce((sum, listing) => sum + listing[field], 0) / listings.length;
  const point = { lat: average('lat'), lng: average('lng') };
  // Every pin has room for a heart, so that adding a favourite moves nothing.
  const pinSize = { width: measurePinWidth(listings[0].rent, true), height: mapSizes.pinHeight + spacing.xxs };
  return { listings, ...point, ...projectPoint(point, zoom), ...(listings.length === 1 ? pinSize : CLUSTER_SIZE) };
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Supercluster works on circles and then moves each to its centroid, so wide labels can still overlap. */
function mergeOverlapping(groups, zoom) {
  const placedGroups = [];
  const pendingGroups = [...groups];
  while (pendingGroups.length > 0) {
    const group = pendingGroups.pop();
    const overlapIndex = placedGroups.findIndex((other) => isOverlapping(group, other));
    if (overlapIndex === -1) {
      placedGroups.push(group);
    } else {
      const [other] = placedGroups.splice(overlapIndex, 1);
      pendingGroups.push(buildGroup([...other.listings, ...group.listings], zoom));
    }
  }
  return placedGroups;
}

/** Groups listings as `{ listings, lat, lng, x, y, width, height }`, so that no two markers overlap at `zoom`. */
export default function clusterListings(listings, zoom) {
  const index = new Supercluster(CLUSTER_OPTIONS).load(
    listings.map((listing) => ({
      type: 'Feature',
      properties: { listing },
      geometry: { type: 'Point', coordinates: [listing.lng, listing.lat] },
    })),
  );
  const groups = index.getClusters(WORLD_BOUNDS, zoom).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    return buildGroup(
      leaves.map((leaf) => leaf.properties.listing),
      zoom,
    );
  });
  return mergeOverlapping(groups, zoom);
}
