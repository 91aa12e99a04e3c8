import { StyleSheet, View } from 'react-native';

import CountBadge from '../../components/common/CountBadge';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import ListingPhoto from '../../components/listings/ListingPhoto';
import { borders, colors, radius, spacing } from '../../theme';
import { messageSizes } from '../../theme/messages';

/** The `option` with no `id` stands for every listing. */
const ListingFilterOption = ({ option: { id, photoUrl, title, subtitle, newLeadCount }, isSelected, onPress }) => (
  <Touchable
    role="radio"
    label={newLeadCount > 0 ? `${title} ${subtitle}, ${newLeadCount} new` : `${title} ${subtitle}`}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.option, !id && styles.allListings, isSelected && styles.selected]}
  >
    {id && <ListingPhoto url={photoUrl} style={styles.photo} />}
    <View style={[styles.texts, !id && styles.centred]}>
      <Text variant="label" weight="semibold" color={isSelected && colors.actionText} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {subtitle}
      </Text>
    </View>
    <CountBadge count={newLeadCount} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.sm,
    marginRight: spacing.sm,
    padding: spacing.sm,
    width: messageSizes.listingOption,
  },
  allListings: { width: messageSizes.allListingsOption },
  selected: { backgroundColor: colors.tint, borderColor: colors.action },
  photo: { borderRadius: radius.small, height: messageSizes.listingPhoto, width: messageSizes.listingPhoto },
  texts: { flex: 1, justifyContent: 'center', minHeight: messageSizes.listingPhoto },
  centred: { alignItems: 'center' },
  badge: { left: spacing.xxs, position: 'absolute', top: spacing.xxs },
});

export default ListingFilterOption;
