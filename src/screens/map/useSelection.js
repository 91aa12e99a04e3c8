import { useDeviceStore } from '../../hooks/useRuntime';
import { containsPoint } from '../../utils/bbox';

/** The map store's selection with fresh listings, or null once `result` shows that the selected one has gone. */
export default function useSelection(result) {
  const selection = useDeviceStore('map', (state) => state.selection);
  if (!selection) return null;

  const findFresh = (listing) => result.listings.find(({ id }) => id === listing.id);
  const selectedListing = selection.listings[selection.index];
  const isGone = !findFresh(selectedListing) && !result.hasMore && containsPoint(result.bbox, selectedListing);
  if (isGone) return null;
  return { ...selection, listings: selection.listings.map((listing) => findFresh(listing) ?? listing) };
}
