import { StyleSheet, View } from 'react-native';

import Text from '../../components/common/Text';
import { colors, radius, spacing } from '../../theme';
import { isSharedType } from '../../utils/listingOptions';
import { formatRupees } from '../../utils/money';
import { describeHomeGroup } from './comparison';

const MedianPanel = ({ locality: { name, medianRent }, homeGroup }) => (
  <View style={styles.panel}>
    <Text variant="overline" color={colors.accent}>
      {isSharedType(homeGroup.type) ? 'Median rent per bed' : 'Median asking rent'}
    </Text>
    <Text variant={medianRent === null ? 'headline' : 'display'} color={colors.onDark}>
      {medianRent === null ? 'Not enough listings' : formatRupees(medianRent)}
    </Text>
    <Text color={colors.onDarkSecondary}>
      {describeHomeGroup(homeGroup)} in {name}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    gap: spacing.xxs,
    marginBottom: spacing.xs,
    padding: spacing.gutter,
  },
});

export default MedianPanel;
