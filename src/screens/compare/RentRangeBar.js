import { StyleSheet, View } from 'react-native';

import { borders, colors, radius, sizes } from '../../theme';

const toPercent = (fraction) => `${fraction * 100}%`;

/** The lowest to the highest rent, with a dot at the median. */
const RentRangeBar = ({ locality: { minRent, medianRent, maxRent }, scaleRent }) => (
  <View style={styles.track}>
    <View style={styles.scale}>
      {minRent !== null && (
        <View
          style={[styles.range, { left: toPercent(scaleRent(minRent)), right: toPercent(1 - scaleRent(maxRent)) }]}
        />
      )}
      {medianRent !== null && <View style={[styles.marker, { left: toPercent(scaleRent(medianRent)) }]} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  track: { backgroundColor: colors.skeleton, borderRadius: radius.pill, marginVertical: sizes.rangeTrack / 2 },
  // The margin keeps the marker inside the track at both ends.
  scale: { height: sizes.rangeTrack, marginHorizontal: sizes.rangeMarker / 2 },
  range: {
    backgroundColor: colors.actionSoft,
    borderRadius: radius.pill,
    height: sizes.rangeTrack,
    marginHorizontal: -sizes.rangeMarker / 2,
    position: 'absolute',
  },
  marker: {
    backgroundColor: colors.action,
    borderColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: borders.thick,
    height: sizes.rangeMarker,
    marginLeft: -sizes.rangeMarker / 2,
    position: 'absolute',
    top: (sizes.rangeTrack - sizes.rangeMarker) / 2,
    width: sizes.rangeMarker,
  },
});

export default RentRangeBar;
