import { StyleSheet, View } from 'react-native';

import Field from '../../components/common/Field';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import useOpenTab from '../../hooks/useOpenTab';
import { useDeviceStore } from '../../hooks/useRuntime';
import { borders, colors, radius, spacing } from '../../theme';

const MODES = [
  { value: 'renter', title: 'Renter', caption: 'Find a home', icon: 'map-outline', firstTab: 'Map' },
  { value: 'owner', title: 'Owner', caption: 'Manage listings', icon: 'key-outline', firstTab: 'MyListings' },
];

const ModeSwitch = () => {
  const currentMode = useDeviceStore('session', (state) => state.mode);
  const openTab = useOpenTab();

  return (
    <Field label="Use Thikana as">
      <View role="radiogroup" aria-label="Use Thikana as" style={styles.modes}>
        {MODES.map(({ value, title, caption, icon, firstTab }) => {
          const isSelected = value === currentMode;
          const color = isSelected ? colors.actionText : colors.heading;
          return (
            <Touchable
              key={value}
              role="radio"
              label={title}
              aria-checked={isSelected}
              onPress={() => openTab(firstTab)}
              style={[styles.mode, isSelected && styles.selected]}
            >
              <View style={styles.titleRow}>
                <Icon name={icon} color={color} />
                <Text variant="strong" color={color}>
                  {title}
                </Text>
              </View>
              <Text variant="caption">{caption}</Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', gap: spacing.md },
  mode: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    flex: 1,
    gap: spacing.xs,
    padding: spacing.gutter,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.action },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});

export default ModeSwitch;
