import { StyleSheet, View } from 'react-native';

import { borders, colors, radius, spacing } from '../../theme';

/** A white bordered card. `isFlush` removes the padding, for photos and rows that reach its edges. */
const Card = ({ isFlush = false, style, ...viewProps }) => (
  <View style={[styles.card, !isFlush && styles.padded, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    overflow: 'hidden',
  },
  padded: { gap: spacing.sm, padding: spacing.gutter },
});

export default Card;
