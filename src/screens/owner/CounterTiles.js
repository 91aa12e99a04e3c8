import { StyleSheet, View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { borders, colors, radius, spacing } from '../../theme';
import { groupDigits } from '../../utils/money';
import { COUNTERS, labelCounter } from './counters';

/** The four totals of a period. The selected one is charted. */
const CounterTiles = ({ counters, selectedCounter, onSelect }) => (
  <View role="radiogroup" aria-label="Counter to chart" style={styles.tiles}>
    {COUNTERS.map((counter) => {
      const isSelected = counter === selectedCounter;
      const color = isSelected ? colors.onDarkSecondary : colors.secondary;
      return (
        <Touchable
          key={counter.field}
          role="radio"
          label={labelCounter(counter, counters)}
          aria-checked={isSelected}
          onPress={() => onSelect(counter)}
          style={[styles.tile, isSelected && styles.selected]}
        >
          <View style={styles.title}>
            <Icon name={counter.icon} size="small" color={isSelected ? colors.accent : colors.action} />
            <Text variant="label" color={color}>
              {counter.title}
            </Text>
          </View>
          <Text variant="headline" weight="bold" color={isSelected ? colors.onDark : colors.heading}>
            {groupDigits(counters[counter.field])}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.panel },
  title: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});

export default CounterTiles;
