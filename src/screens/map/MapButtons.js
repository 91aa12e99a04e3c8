import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import { colors, radius, shadow, sizes, spacing } from '../../theme';

/** Compare, List and Locate. Compare shows only with `onCompare`. */
const MapButtons = ({ result: { listings, hasMore }, isLocating, onCompare, onOpenList, onLocate }) => {
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  const countText = `${listings.length}${hasMore ? '+' : ''}`;

  return (
    <View style={styles.row}>
      {onCompare && (
        <Button
          title="Compare"
          icon={isNarrow ? undefined : 'stats-chart'}
          variant="secondary"
          isPill
          isFloating
          onPress={onCompare}
          style={styles.compareButton}
        />
      )}
      <Button
        title={listings.length > 0 ? `List · ${countText}` : 'List'}
        icon="list"
        variant="dark"
        isPill
        isFloating
        onPress={onOpenList}
        style={styles.listButton}
      />
      {isLocating ? (
        <ActivityIndicator aria-label="Finding your location" color={colors.action} style={styles.spinner} />
      ) : (
        <IconButton
          label="Show my location"
          icon="locate"
          variant="floating"
          color={colors.action}
          onPress={onLocate}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  compareButton: { backgroundColor: colors.card, marginRight: 'auto' },
  listButton: { flexShrink: 1 },
  spinner: {
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    height: sizes.touchTarget,
    width: sizes.touchTarget,
    ...shadow,
  },
});

export default MapButtons;
