import { StyleSheet, View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors, spacing } from '../../theme';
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
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
          {groupDigits(counters[counter.field])}
        </Text>
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {counter.title}
        </Text>
      </View>
    ))}
    <Icon name="chevron-forward" size="small" color={colors.secondary} style={styles.chevron} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  counter: { alignItems: 'center', flex: 1 },
  chevron: { position: 'absolute', right: spacing.xs },
});

export default CounterRow;
