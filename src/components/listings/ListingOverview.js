import { StyleSheet, View } from 'react-native';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { radius, sizes, spacing } from '../../theme';
import { ownerSizes } from '../../theme/owner';
import { formatListingTitle, formatPlaceName } from '../../utils/listingText';
import Text from '../common/Text';
import ListingPhoto from './ListingPhoto';
import RentLabel from './RentLabel';

function describeLocation({ localityName, city, lat }) {
  if (localityName) return formatPlaceName(localityName, city);
  return lat === null ? 'No location yet' : 'Marked on the map';
}

/** An owner's listing in one row, with `children` below its text. Takes an incomplete draft too. */
const ListingOverview = ({ listing, children }) => {
  const photoSize = useIsNarrowWindow() ? ownerSizes.narrowThumbnail : sizes.thumbnail;

  return (
    <View style={styles.row}>
      <ListingPhoto
        url={listing.coverPhotoUrl}
        uri={listing.coverPhotoUri}
        style={[styles.photo, { height: photoSize, width: photoSize }]}
      />
      <View style={styles.texts}>
        {listing.rent === null ? <Text variant="section">No rent yet</Text> : <RentLabel listing={listing} />}
        <Text variant="strong" numberOfLines={listing.buildingName ? 1 : undefined}>
          {formatListingTitle(listing)}
          {listing.buildingName ? <Text variant="caption"> · {listing.buildingName}</Text> : null}
        </Text>
        <Text variant="caption">{describeLocation(listing)}</Text>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  photo: { borderRadius: radius.small },
  texts: { flex: 1, gap: spacing.xxs },
});

export default ListingOverview;
