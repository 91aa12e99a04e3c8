import { ScrollView, StyleSheet, View } from 'react-native';

import { borders, colors, sizes, spacing } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Underlined tabs for `{ value, label }` options. They scroll when they do not fit. */
const SegmentTabs = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.bar}>
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? colors.actionText : colors.secondary}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomColor: colors.border, borderBottomWidth: borders.thin },
  tabs: { flexGrow: 1 },
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.transparent,
    borderBottomWidth: borders.indicator,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
  },
  selected: { borderBottomColor: colors.action },
});

export default SegmentTabs;
