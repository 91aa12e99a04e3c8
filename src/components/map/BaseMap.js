import { StyleSheet, View } from 'react-native';

import useReducedMotion from '../../hooks/useReducedMotion';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, radius, spacing } from '../../theme';
import { creditText, mapColors } from '../../theme/map';
import Text from '../common/Text';

/** The map adapter on our server's tiles, with their credit. See adapters/MapView.js for the other props. */
const BaseMap = ({ style, ...mapProps }) => {
  const { adapters, apiUrl } = useRuntime();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.frame, mapProps.isStatic && styles.static, style]}>
      <adapters.MapView tileUrl={`${apiUrl}/tiles/{z}/{x}/{y}`} isAnimated={!isMotionReduced} {...mapProps} />
      <View style={styles.credit}>
        <Text color={colors.body} allowFontScaling={false} style={creditText}>
          © OpenStreetMap contributors
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: mapColors.land, overflow: 'hidden' },
  static: { pointerEvents: 'none' },
  // The platform's own map logo takes the bottom left corner.
  credit: {
    backgroundColor: mapColors.creditFill,
    borderTopLeftRadius: radius.small,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
});

export default BaseMap;
