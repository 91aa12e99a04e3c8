import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../theme';
import Text from './Text';

/** The navy header of a tab, with an optional `action` element beside the title and `children` below it. */
const TabHeader = ({ title, action, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color={colors.onDark} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.panel,
    gap: spacing.md,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});

export default TabHeader;
