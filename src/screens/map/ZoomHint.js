import { StyleSheet, View } from 'react-native';

import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors, radius, shadow, sizes, spacing } from '../../theme';

const TITLE = 'Zoom in to see more';

/** Says that the area has more homes than a result holds. That is usual in a city, so it is small and calm. */
const ZoomHint = ({ onPress }) => (
  <Touchable label={TITLE} onPress={onPress} style={styles.touchTarget}>
    <View style={styles.pill}>
      <Icon name="add-circle-outline" size="small" color={colors.body} />
      <Text variant="caption" weight="medium" color={colors.body}>
        {TITLE}
      </Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  touchTarget: { alignSelf: 'center', justifyContent: 'flex-end', minHeight: sizes.touchTarget },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    ...shadow,
  },
});

export default ZoomHint;
