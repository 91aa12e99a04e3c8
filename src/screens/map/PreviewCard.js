import { StyleSheet, View } from 'react-native';

import Badge from '../../components/common/Badge';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import FavouriteButton from '../../components/listings/FavouriteButton';
import ListingPhoto from '../../components/listings/ListingPhoto';
import RentLabel from '../../components/listings/RentLabel';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import useWorkplaceDistance from '../../hooks/useWorkplaceDistance';
import { colors, radius, shadow, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { formatAvailability } from '../../utils/dates';
import { formatListingHeadline, formatListingName } from '../../utils/listingText';
import { formatRupees, formatShortRupees } from '../../utils/money';
import { joinParts } from '../../utils/text';

/** `positionText` is the card's position among those that a swipe reaches, such as "2 of 5". */
const PreviewCard = ({ listing, positionText, onPress }) => {
  const workplaceDistance = useWorkplaceDistance(listing);
  const isNarrow = useIsNarrowWindow();
  const availability = formatAvailability(listing.availableFrom).replace('Available from', 'From');

  return (
    <View style={styles.card}>
      <Touchable
        label={`Open ${formatListingName(listing)}, ${formatRupees(listing.rent)}`}
        onPress={() => onPress(listing)}
        style={styles.content}
      >
        <ListingPhoto
          url={listing.coverPhotoUrl}
          style={{ width: isNarrow ? mapSizes.narrowPreviewPhoto : mapSizes.previewPhoto }}
        />
        {positionText && <Badge title={positionText} style={styles.position} />}
        <View style={styles.body}>
          <RentLabel listing={listing} variant={isNarrow ? 'strong' : 'subheading'} style={styles.rent} />
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {formatListingHeadline(listing)}
          </Text>
          <View style={styles.location}>
            <Text variant="caption" numberOfLines={1} style={styles.locality}>
              {listing.localityName}
            </Text>
            {workplaceDistance && <Text variant="caption">{` · ${workplaceDistance}`}</Text>}
          </View>
          <Text variant="caption" numberOfLines={1}>
            {joinParts(`Deposit ${formatShortRupees(listing.deposit)}`, availability)}
          </Text>
        </View>
      </Touchable>
      <FavouriteButton listingId={listing.id} variant="plain" style={styles.heart} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.control, flexGrow: 1, ...shadow },
  content: {
    borderRadius: radius.control,
    flexDirection: 'row',
    flexGrow: 1,
    minHeight: mapSizes.previewPhoto,
    overflow: 'hidden',
  },
  position: { bottom: spacing.xs, left: spacing.xs, position: 'absolute' },
  body: { flex: 1, gap: spacing.xxs, justifyContent: 'center', padding: spacing.md, paddingRight: spacing.sm },
  location: { flexDirection: 'row' },
  locality: { flexShrink: 1 },
  rent: { marginRight: spacing.xl },
  heart: { position: 'absolute', right: 0, top: spacing.xs },
});

export default PreviewCard;
