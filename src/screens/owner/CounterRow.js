import { StyleSheet, View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors, sizes, spacing } from '../../theme';
import { groupDigits } from '../../utils/money';
import { COUNTERS, labelCounter } from './counters';

/** A card's all-time counters, as one button that opens the statistics. */
const CounterRow = ({ counters, onPress }) => (
  <Touchable
    label="Statistics"
    accessibilityHint={COUNTERS.map((counter) => labelCounter(counter, counters)).join(', ')}
    onPress={onPress}
    style={styles.row}
  >
    {COUNTERS.map((counter) => (
      <View key={counter.field} aria-label={labelCounter(counter, counters)} style={styles.counter}>
        <Text variant="section">{groupDigits(counters[counter.field])}</Text>
        <Text variant="caption">{counter.title}</Text>
      </View>
    ))}
    <View style={styles.chevron}>
      <Icon name="chevron-forward" size="small" color={colors.secondary} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  counter: { alignItems: 'center', flexGrow: 1 },
  chevron: { alignItems: 'center', width: sizes.touchTarget },
});

export default CounterRow;
