import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/common/Text';
import { useAccount } from '../../hooks/useRuntime';
import { colors, radius, spacing } from '../../theme';
import { isSharedType } from '../../utils/listingOptions';
import { formatRentPeriod } from '../../utils/listingText';
import { formatRupees, formatShortRupees } from '../../utils/money';

function buildCompareParams({ localityId, type, bedrooms, isRoomKitchen, sharingCount }) {
  const size = isSharedType(type) ? { sharingCount } : { bedrooms, isRoomKitchen };
  return { locality: localityId, type, ...size };
}

/** The median rent of similar homes in the form's locality. It is only a guide, so without one it shows nothing. */
const MedianRentPanel = ({ form }) => {
  const { services } = useAccount();
  const params = buildCompareParams(form);
  const { data } = useQuery({
    queryKey: ['search', 'similarRents', params],
    queryFn: ({ signal }) => services.search.compareLocalities(params, signal),
    enabled: Boolean(form.localityName && form.type && (isSharedType(form.type) || form.bedrooms)),
  });
  const locality = data?.localities[0];
  if (!locality?.medianRent) return null;

  return (
    <View accessible style={styles.panel}>
      <Text variant="overline" color={colors.accent}>
        Median asking rent
      </Text>
      <Text variant="headline" weight="bold" color={colors.onDark}>
        {formatRupees(locality.medianRent)}
        <Text variant="caption" color={colors.onDarkSecondary}>
          {' '}
          {formatRentPeriod(form)}
        </Text>
      </Text>
      <Text variant="caption" color={colors.onDarkSecondary}>
        {locality.listingCount} similar homes in {locality.name} ask {formatShortRupees(locality.minRent)} to{' '}
        {formatShortRupees(locality.maxRent)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.panel, borderRadius: radius.panel, gap: spacing.xxs, padding: spacing.gutter },
});

export default MedianRentPanel;
