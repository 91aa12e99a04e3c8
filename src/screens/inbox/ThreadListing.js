import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import ListingPhoto from '../../components/listings/ListingPhoto';
import RentLabel from '../../components/listings/RentLabel';
import { borders, colors, opacity, radius, spacing, tones } from '../../theme';
import { messageSizes } from '../../theme/messages';
import { formatListingName } from '../../utils/listingText';

const UNAVAILABLE_TEXT_BY_ROLE = { renter: 'No longer available', owner: 'Not on the map now' };

/** The listing that a thread is about. It opens while it is available. */
const ThreadListing = ({ conversation: { listing, isListingAvailable }, userRole }) => {
  const navigation = useNavigation();
  const name = formatListingName(listing);

  const content = (
    <>
      <ListingPhoto url={listing.coverPhotoUrl} style={[styles.photo, !isListingAvailable && styles.unavailable]} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {isListingAvailable ? (
          <RentLabel listing={listing} variant="strong" />
        ) : (
          <Text variant="caption" weight="semibold" color={tones.warning.text}>
            {UNAVAILABLE_TEXT_BY_ROLE[userRole]}
          </Text>
        )}
      </View>
    </>
  );

  if (!isListingAvailable) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={`View ${name}`}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id }, { pop: true })}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" color={colors.secondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderTopColor: colors.border,
    borderTopWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  photo: { borderRadius: radius.small, height: messageSizes.listingPhoto, width: messageSizes.listingPhoto },
  unavailable: { opacity: opacity.disabled },
  texts: { flex: 1 },
});

export default ThreadListing;
