import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors, radius, shadow, sizes, spacing } from '../../theme';

/** Compare, List and Locate. The all-India view has no locality to compare, and no useful count. */
const MapButtons = ({ result: { listings, hasMore }, isCountryView, isLocating, onCompare, onOpenList, onLocate }) => {
  const isNarrow = useIsNarrowWindow();
  const countText = `${listings.length}${hasMore ? '+' : ''}`;

  return (
    <View style={styles.row}>
      {!isCountryView && (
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
        title={listings.length > 0 && !isCountryView ? `List · ${countText}` : 'List'}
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
