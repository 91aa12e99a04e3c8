import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/feedback';
import ListRow from './ListRow';

/** A ListRow that is one switch, so the whole row is its touch target. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const handlePress = () => {
    playSelectionHaptic();
    onChange(!value);
  };

  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ListRow role="switch" aria-checked={value} accessory={toggle} onPress={handlePress} {...rowProps} />;
};

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.inactive,
    borderRadius: radius.pill,
    padding: spacing.xxs,
    width: sizes.toggleWidth,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    height: sizes.toggleThumb,
    width: sizes.toggleThumb,
  },
});

export default SwitchRow;
