import { measureDistance } from '../../utils/distance';

export function sortByDistance(listings, point) {
  return [...listings].sort((first, second) => measureDistance(point, first) - measureDistance(point, second));
}

/** `order` is 'newest', 'rent' or 'distance'. The server's order is newest first, and ties keep it. */
export default function sortListings(listings, order, workplace) {
  if (order === 'distance') return sortByDistance(listings, workplace);
  if (order === 'rent') return [...listings].sort((first, second) => first.rent - second.rent);
  return listings;
}
