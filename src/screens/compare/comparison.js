import {
  BEDROOM_GROUP_OPTIONS,
  getOptionLabel,
  isSharedType,
  ROOM_KITCHEN,
  SHARING_GROUP_OPTIONS,
  TYPE_OPTIONS,
} from '../../utils/listingOptions';

// The commonest rental: a 2 BHK, or twin sharing.
const DEFAULT_SIZE = 2;

/** A home group is `{ type, size }`, where `size` is a bedroom group, or a sharing group for a PG or shared room. */
export function getSizeOptions(type) {
  return isSharedType(type) ? SHARING_GROUP_OPTIONS : BEDROOM_GROUP_OPTIONS;
}

/** The first group that the map's filters allow. */
export function pickHomeGroup(filters = {}) {
  const isSharedSearch = filters.occupantGender || filters.mealsIncluded || filters.sharingCounts?.length > 0;
  const type = filters.types?.[0] ?? (isSharedSearch ? 'pg' : 'flat');
  if (isSharedType(type)) return { type, size: filters.sharingCounts?.[0] ?? DEFAULT_SIZE };
  return { type, size: filters.bedrooms?.[0] ?? (filters.isRoomKitchen ? ROOM_KITCHEN : DEFAULT_SIZE) };
}

export function changeGroupType(group, type) {
  return { type, size: isSharedType(type) === isSharedType(group.type) ? group.size : DEFAULT_SIZE };
}

export function buildCompareParams({ type, size }) {
  if (isSharedType(type)) return { type, sharingCount: size };
  return size === ROOM_KITCHEN ? { type, bedrooms: 1, isRoomKitchen: true } : { type, bedrooms: size };
}

/** "2 BHK flats" or "Twin sharing PGs". */
export function describeHomeGroup({ type, size }) {
  const typeLabel = getOptionLabel(TYPE_OPTIONS, type);
  return `${getOptionLabel(getSizeOptions(type), size)} ${type === 'pg' ? typeLabel : typeLabel.toLowerCase()}s`;
}

/** Returns a function that maps a rent to 0 to 1, on one scale for all `localities`. */
export function createRentScale(localities) {
  const rents = localities.flatMap(({ minRent, maxRent }) => (minRent === null ? [] : [minRent, maxRent]));
  const lowestRent = Math.min(...rents);
  const rentSpan = Math.max(...rents) - lowestRent;
  return (rent) => (rentSpan > 0 ? (rent - lowestRent) / rentSpan : 0.5);
}
