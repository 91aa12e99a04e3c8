import { StyleSheet, View } from 'react-native';

import { borders, colors, radius } from '../../theme';
import { mapColors, mapSizes, pinShadow } from '../../theme/map';
import { formatRupees } from '../../utils/money';

const LABELS = { minRent: 'Minimum rent', maxRent: 'Maximum rent' };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader's swipe up or down calls `onStep` with 1 or -1. */
const SliderThumb = ({ field, amount, onStep, style }) => (
  <View
    accessible
    // iOS gives the adjustable trait to this role, but not to role="slider".
    accessibilityRole="adjustable"
    aria-label={LABELS[field]}
    aria-valuetext={amount ? formatRupees(amount) : 'No limit'}
    accessibilityActions={ACTIONS}
    onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
    style={[styles.thumb, style]}
  />
);

const styles = StyleSheet.create({
  thumb: {
    backgroundColor: colors.card,
    borderColor: mapColors.pinBorder,
    borderRadius: radius.pill,
    borderWidth: borders.thin,
    height: mapSizes.sliderThumb,
    marginLeft: -mapSizes.sliderThumb / 2,
    position: 'absolute',
    width: mapSizes.sliderThumb,
    ...pinShadow,
  },
});

export default SliderThumb;
