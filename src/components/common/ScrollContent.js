import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** A screen's scrolling body. Set `reachesBottom` when no footer or tab bar keeps it clear of the home bar. */
const ScrollContent = ({ reachesBottom = false, contentContainerStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (reachesBottom ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});

export default ScrollContent;
