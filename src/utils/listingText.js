import { getOptionLabel, isSharedType, SHARING_GROUP_OPTIONS, TYPE_OPTIONS } from './listingOptions';
import { joinParts } from './text';

export const FURNISHING_DESCRIPTIONS = { unfurnished: 'Unfurnished', semi: 'Semi-furnished', full: 'Fully furnished' };
const GENDER_SUFFIXES = { women: ' for women', men: ' for men' };

/** "2 BHK" or "1 RK". */
export function formatBedrooms({ bedrooms, isRoomKitchen }) {
  if (!bedrooms) return null;
  return isRoomKitchen ? '1 RK' : `${bedrooms} BHK`;
}

/** "Single", "Twin sharing" or "5 sharing". */
export function formatSharing({ sharingCount }) {
  if (!sharingCount) return null;
  return sharingCount < 4 ? getOptionLabel(SHARING_GROUP_OPTIONS, sharingCount) : `${sharingCount} sharing`;
}

/** "2 BHK flat" or "PG for women". Also takes an incomplete draft. */
export function formatListingTitle(listing) {
  const typeLabel = getOptionLabel(TYPE_OPTIONS, listing.type) ?? 'Home';
  if (isSharedType(listing.type)) return typeLabel + (GENDER_SUFFIXES[listing.occupantGender] ?? '');
  const bedrooms = formatBedrooms(listing);
  return bedrooms ? `${bedrooms} ${typeLabel.toLowerCase()}` : typeLabel;
}

/** "2 BHK flat · Semi-furnished" or "PG for women · Twin sharing". */
export function formatListingHeadline(listing) {
  return joinParts(formatListingTitle(listing), formatSharing(listing) ?? FURNISHING_DESCRIPTIONS[listing.furnishing]);
}

/** "2 BHK flat in HSR Layout". */
export function formatListingName(listing) {
  return `${formatListingTitle(listing)} in ${listing.localityName}`;
}

/** "HSR Layout, Bengaluru", or the name alone for a place that is its own city. */
export function formatPlaceName(name, city) {
  return name === city ? name : `${name}, ${city}`;
}

export function formatRentPeriod({ type }) {
  return isSharedType(type) ? '/ bed / month' : '/ month';
}
