import { StyleSheet, View } from 'react-native';

import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors, spacing, tones } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { computePercentDifference, formatRupees } from '../../utils/money';
import { formatCount } from '../../utils/text';
import RentRangeBar from './RentRangeBar';

const NO_BREAK_SPACE = '\u00A0';

function describeListings({ listingCount, minRent, maxRent }) {
  if (listingCount === 0) return 'No listings';
  const range = minRent === maxRent ? formatRupees(minRent) : `${formatRupees(minRent)}–${formatRupees(maxRent)}`;
  return `${formatCount(listingCount, 'listing')} · ${range}`;
}

function describeDifference(medianRent, currentMedianRent) {
  if (medianRent === null || currentMedianRent === null) return null;
  const percent = computePercentDifference(medianRent, currentMedianRent);
  if (percent === 0) return { text: 'Same', color: colors.secondary };
  return percent > 0
    ? { text: `${percent}% higher`, color: tones.warning.text }
    : { text: `${-percent}% lower`, color: tones.success.text };
}

const LocalityRow = ({ locality, currentLocality, scaleRent, onPress }) => {
  const isCurrent = locality === currentLocality;
  const distanceText = isCurrent ? 'This area' : formatDistance(locality.distanceMeters);
  const hasMedian = locality.medianRent !== null;
  const medianText = hasMedian ? formatRupees(locality.medianRent) : 'Not enough listings';
  const difference = isCurrent ? null : describeDifference(locality.medianRent, currentLocality.medianRent);

  return (
    <Touchable
      label={`${locality.name}: ${hasMedian ? `median ${medianText}` : medianText}, ${describeListings(locality)}`}
      accessibilityHint="Shows this locality on the map"
      onPress={() => onPress(locality)}
    >
      <Card style={[styles.card, isCurrent && styles.current]}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.leading}>
            {locality.name} <Text variant="caption">{distanceText.replace(' ', NO_BREAK_SPACE)}</Text>
          </Text>
          <Text variant={hasMedian ? 'section' : 'caption'} weight={hasMedian ? 'bold' : undefined}>
            {medianText}
          </Text>
        </View>
        <RentRangeBar locality={locality} scaleRent={scaleRent} />
        <View style={styles.line}>
          <Text variant="caption" style={styles.leading}>
            {describeListings(locality)}
          </Text>
          {difference && (
            <Text variant="caption" weight="semibold" color={difference.color}>
              {difference.text}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  current: { borderColor: colors.action },
  line: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.sm },
  leading: { flex: 1 },
});

export default LocalityRow;
