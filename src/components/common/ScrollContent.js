import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import useFocusedInputScroll from './useFocusedInputScroll';

/** A screen's scrolling body. Set `reachesBottom` when no footer or tab bar keeps it clear of the home bar. */
const ScrollContent = ({ reachesBottom = false, contentContainerStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  const inputScrollProps = useFocusedInputScroll();
  const paddingBottom = spacing.xl + (reachesBottom ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...inputScrollProps}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});

export default ScrollContent;
