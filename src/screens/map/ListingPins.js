import { useMemo } from 'react';

import { useFavouriteIds } from '../../hooks/useFavourites';
import { useDeviceStore } from '../../hooks/useRuntime';
import { formatListingName } from '../../utils/listingText';
import clusterListings from './clusterListings';
import ClusterPin from './ClusterPin';
import RentPin from './RentPin';
import useStableCallback from './useStableCallback';

/** The markers of a search result. `onPress` receives the listings of the pressed pin or cluster. */
const ListingPins = ({ result: { listings, hasMore }, zoom, selectedListing, onPress }) => {
  const favouriteIds = useFavouriteIds();
  const viewedIds = useDeviceStore('history', (state) => state.viewedListingIds);
  const groups = useMemo(() => clusterListings(listings, zoom), [listings, zoom]);
  const handlePress = useStableCallback((listingId) => {
    // A native marker can be pressed just as a new result removes it.
    const group = groups.find((candidate) => candidate.listings[0].id === listingId);
    if (group) onPress(group.listings);
  });

  const buildPinProps = (listing) => ({
    listingId: listing.id,
    name: formatListingName(listing),
    rent: listing.rent,
    lat: listing.lat,
    lng: listing.lng,
    isFavourite: favouriteIds.includes(listing.id),
  });

  const renderGroup = ({ listings: [listing, ...others], lat, lng }) => {
    if (others.length === 0) {
      const variant = viewedIds.includes(listing.id) ? 'viewed' : 'default';
      return <RentPin key={listing.id} {...buildPinProps(listing)} variant={variant} onPress={handlePress} />;
    }
    const countText = `${others.length + 1}${hasMore ? '+' : ''}`;
    return (
      <ClusterPin
        key={listing.id}
        listingId={listing.id}
        countText={countText}
        lat={lat}
        lng={lng}
        onPress={handlePress}
      />
    );
  };

  // The selected pin is one more marker on top, because Android cannot change a marker's z-index.
  return (
    <>
      {groups.map(renderGroup)}
      {selectedListing && <RentPin key={selectedListing.id} {...buildPinProps(selectedListing)} variant="selected" />}
    </>
  );
};

export default ListingPins;
