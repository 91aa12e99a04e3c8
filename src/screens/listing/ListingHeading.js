import { StyleSheet, View } from 'react-native';

import Badge from '../../components/common/Badge';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import RentLabel from '../../components/listings/RentLabel';
import useWorkplaceDistance from '../../hooks/useWorkplaceDistance';
import { colors, spacing } from '../../theme';
import { formatAge, formatAvailability } from '../../utils/dates';
import { formatListingName } from '../../utils/listingText';
import { computePercentDifference, formatRupees } from '../../utils/money';
import { joinParts } from '../../utils/text';

// Within this many percent of the median, a rent reads as typical.
const TYPICAL_RENT_PERCENT = 3;

function describeRentStanding({ rent, similarMedianRent }) {
  const percent = computePercentDifference(rent, similarMedianRent);
  if (Math.abs(percent) < TYPICAL_RENT_PERCENT) {
    return { title: 'In line with similar homes nearby', icon: 'checkmark-circle-outline', tone: 'info' };
  }
  return percent < 0
    ? { title: `${-percent}% below similar homes nearby`, icon: 'trending-down', tone: 'success' }
    : { title: `${percent}% above similar homes nearby`, icon: 'trending-up', tone: 'warning' };
}

const ListingHeading = ({ listing }) => {
  const workplaceDistance = useWorkplaceDistance(listing);

  return (
    <View style={styles.heading}>
      <View style={styles.rent}>
        <RentLabel listing={listing} variant="display" />
        {listing.maintenance > 0 && <Text variant="caption">+ {formatRupees(listing.maintenance)} maintenance</Text>}
      </View>
      <Text role="heading" variant="subheading">
        {formatListingName(listing)}
      </Text>
      <View style={styles.location}>
        <Icon name="location-outline" size="small" color={colors.secondary} />
        <Text variant="caption" style={styles.locationText}>
          {joinParts(listing.city, workplaceDistance, `Posted ${formatAge(listing.publishedAt)}`)}
        </Text>
      </View>
      <View style={styles.badges}>
        {listing.status !== 'active' && <Badge title="Hidden from renters" icon="eye-off-outline" tone="danger" />}
        {listing.similarMedianRent > 0 && <Badge {...describeRentStanding(listing)} />}
        <Badge title={formatAvailability(listing.availableFrom)} icon="calendar-outline" tone="info" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  rent: { alignItems: 'baseline', columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  location: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  locationText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});

export default ListingHeading;
