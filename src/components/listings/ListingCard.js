import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import useWorkplaceDistance from '../../hooks/useWorkplaceDistance';
import { opacity, sizes, spacing } from '../../theme';
import { formatAge, formatAvailability } from '../../utils/dates';
import { formatListingHeadline, formatListingName, formatPlaceName } from '../../utils/listingText';
import { formatRupees, formatShortRupees, groupDigits } from '../../utils/money';
import { joinParts } from '../../utils/text';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FavouriteButton from './FavouriteButton';
import ListingPhoto from './ListingPhoto';
import RentLabel from './RentLabel';

function listHighlights(listing) {
  return [
    listing.areaSquareFeet && `${groupDigits(listing.areaSquareFeet)} sq ft`,
    listing.mealsIncluded && 'Meals included',
    listing.bachelorsAllowed && 'Bachelors OK',
    listing.petsAllowed && 'Pets OK',
  ].filter(Boolean);
}

/** The list card of a ListingSummary. `onPress` receives the listing. */
const ListingCard = ({ listing, isAvailable = true, onPress }) => {
  const workplaceDistance = useWorkplaceDistance(listing);
  const highlights = isAvailable ? listHighlights(listing) : [];
  const label = `${formatListingName(listing)}, ${isAvailable ? formatRupees(listing.rent) : 'no longer available'}`;

  return (
    <Card isFlush>
      <Touchable label={label} onPress={() => onPress(listing)}>
        <ListingPhoto url={listing.coverPhotoUrl} style={[styles.photo, !isAvailable && styles.faded]} />
        <Badge
          title={isAvailable ? `Posted ${formatAge(listing.publishedAt)}` : 'No longer available'}
          tone={isAvailable ? 'neutral' : 'danger'}
          style={styles.photoBadge}
        />
        <View style={styles.body}>
          <RentLabel listing={listing} variant="headline" />
          <Text variant="strong">{formatListingHeadline(listing)}</Text>
          <Text variant="caption">
            {joinParts(formatPlaceName(listing.localityName, listing.city), workplaceDistance)}
          </Text>
          {isAvailable && (
            <Text variant="caption">
              {joinParts(`Deposit ${formatShortRupees(listing.deposit)}`, formatAvailability(listing.availableFrom))}
            </Text>
          )}
          {highlights.length > 0 && (
            <View style={styles.highlights}>
              {highlights.map((highlight) => (
                <Badge key={highlight} title={highlight} tone="info" />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      <FavouriteButton listingId={listing.id} style={styles.heart} />
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: { height: sizes.cardPhoto },
  faded: { opacity: opacity.disabled },
  photoBadge: { left: spacing.md, position: 'absolute', top: spacing.md },
  heart: { position: 'absolute', right: spacing.md, top: spacing.md },
  body: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  highlights: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

export default memo(ListingCard);
