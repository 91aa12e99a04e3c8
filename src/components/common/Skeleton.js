import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import Card from './Card';

const LINE_WIDTHS = ['45%', '80%', '60%'];

/** Loading cards. `layout` is 'row' for a thumbnail beside the text, 'photo' for one above it, or 'text'. */
const Skeleton = ({ layout = 'row', count = 4 }) => (
  <View role="progressbar" aria-label="Loading" accessible style={styles.list}>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index} isFlush style={layout === 'row' && styles.rowCard}>
        {layout !== 'text' && <View style={styles[layout]} />}
        <View style={styles.lines}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, overflow: 'hidden', padding: spacing.gutter },
  rowCard: { flexDirection: 'row' },
  row: { backgroundColor: colors.skeleton, width: sizes.thumbnail },
  photo: { backgroundColor: colors.skeleton, height: sizes.cardPhoto },
  lines: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  line: { backgroundColor: colors.skeleton, borderRadius: radius.pill, height: sizes.skeletonLine },
});

export default Skeleton;
