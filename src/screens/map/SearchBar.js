import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CountBadge from '../../components/common/CountBadge';
import Icon from '../../components/common/Icon';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { useDeviceStore } from '../../hooks/useRuntime';
import { colors, iconSizes, radius, shadow, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { listActiveGroups } from '../../utils/filterGroups';
import { formatPlaceName } from '../../utils/listingText';

/** Opens place search and the Filters screen. `place` is the searched place, while the map still shows it. */
const SearchBar = ({ place, isLoading }) => {
  const navigation = useNavigation();
  const filterCount = useDeviceStore('map', (state) => listActiveGroups(state.filters).length);

  return (
    <View style={styles.bar}>
      <Touchable
        label={place ? `Search places, showing ${formatPlaceName(place.name, place.city)}` : 'Search places'}
        aria-busy={isLoading}
        onPress={() => navigation.navigate('PlaceSearch')}
        style={styles.search}
      >
        <View style={styles.icon}>
          {isLoading ? <ActivityIndicator color={colors.action} /> : <Icon name="search" color={colors.secondary} />}
        </View>
        <Text variant="bodyLarge" color={colors.secondary} numberOfLines={1} style={styles.text}>
          {place ? (
            <Text variant="bodyLarge" weight="semibold" color={colors.heading}>
              {place.name}
            </Text>
          ) : (
            'Search a locality'
          )}
          {place && place.name !== place.city ? `, ${place.city}` : null}
        </Text>
      </Touchable>
      <IconButton
        label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
        icon="options-outline"
        variant="filled"
        onPress={() => navigation.navigate('Filters')}
        style={styles.filterButton}
      />
      <CountBadge count={filterCount} fill={colors.accent} color={colors.panel} style={styles.badge} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.control,
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    paddingRight: spacing.xs + spacing.xxs,
    ...shadow,
  },
  search: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: mapSizes.searchBar,
    paddingHorizontal: spacing.md,
  },
  icon: { alignItems: 'center', width: iconSizes.large },
  text: { flex: 1 },
  filterButton: { borderRadius: radius.small },
  badge: { pointerEvents: 'none', position: 'absolute', right: 0, top: -spacing.xxs },
});

export default SearchBar;
