import { StyleSheet, View } from 'react-native';

import { borders, colors, radius, shadow, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/feedback';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is 'checkbox' or 'radio' for a choice. `hasMenu` adds the chevron of a chip that opens more choices. */
const Chip = ({ title, label = title, icon, isSelected = false, hasMenu, isFloating, role = 'button', onPress }) => {
  const color = isSelected ? colors.actionText : colors.heading;

  const handlePress = () => {
    playSelectionHaptic();
    onPress();
  };

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected, isFloating && shadow]}>
        {icon && <Icon name={icon} size="small" color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {hasMenu && <Icon name="chevron-down" size="small" color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.action },
  title: { flexShrink: 1 },
});

export default Chip;
