import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON = <Icon name="chevron-forward" color={colors.secondary} />;

/** A pressable row for a flush Card. `accessory` replaces the chevron. */
const ListRow = ({ icon, title, subtitle, label = title, accessory = CHEVRON, isDestructive, style, ...props }) => (
  <Touchable label={label} accessibilityHint={subtitle || undefined} style={[styles.row, style]} {...props}>
    {icon && <Icon name={icon} size="large" color={isDestructive ? colors.danger : colors.action} />}
    <View style={styles.texts}>
      <Text variant="strong" weight="medium" color={isDestructive ? colors.danger : undefined}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
    {accessory}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.tabBar,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});

export default ListRow;
