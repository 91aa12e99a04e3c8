import { useEffect } from 'react';

import { useDeviceStore } from '../../hooks/useRuntime';
import { containsPoint } from '../../utils/bbox';

/** The map store's selection with fresh listings. It is cleared once `result` shows that the selected one has gone. */
export default function useSelection(result) {
  const selection = useDeviceStore('map', (state) => state.selection);
  const setSelection = useDeviceStore('map', (state) => state.setSelection);
  const findFresh = (listing) => result.listings.find(({ id }) => id === listing.id);

  const selectedListing = selection?.listings[selection.index];
  const isExpectedInResult = Boolean(selectedListing) && !result.hasMore && containsPoint(result.bbox, selectedListing);
  const isGone = isExpectedInResult && !findFresh(selectedListing);
  useEffect(() => {
    if (isGone) setSelection(null);
  }, [isGone, setSelection]);

  return selection && { ...selection, listings: selection.listings.map((listing) => findFresh(listing) ?? listing) };
}
