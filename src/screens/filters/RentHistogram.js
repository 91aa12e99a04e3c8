import { StyleSheet, View } from 'react-native';

import { borders, colors, spacing } from '../../theme';
import { mapColors, mapSizes } from '../../theme/map';

/** One bar for each bucket. Those from `firstIndex` up to `endIndex` are inside the budget. */
const RentHistogram = ({ buckets, firstIndex, endIndex, style }) => {
  const maxCount = Math.max(1, ...buckets.map((bucket) => bucket.count));
  const measureBar = (count) =>
    count === 0 ? 0 : Math.max(mapSizes.minBarHeight, (mapSizes.histogramHeight * count) / maxCount);

  return (
    <View aria-hidden style={[styles.histogram, style]}>
      {buckets.map(({ minRent, count }, index) => (
        <View
          key={minRent}
          style={[
            styles.bar,
            index >= firstIndex && index < endIndex && styles.included,
            { height: measureBar(count) },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  histogram: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.xxs, height: mapSizes.histogramHeight },
  bar: {
    backgroundColor: mapColors.histogramBar,
    borderTopLeftRadius: borders.indicator,
    borderTopRightRadius: borders.indicator,
    flex: 1,
  },
  included: { backgroundColor: colors.action },
});

export default RentHistogram;
