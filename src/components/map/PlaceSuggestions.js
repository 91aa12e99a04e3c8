import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import Chip from '../common/Chip';
import Text from '../common/Text';
import PlaceRow from './PlaceRow';
import popularCities from './popularCities';

/** What place search offers before anything is typed: `children`, recent places and popular cities. */
const PlaceSuggestions = ({ onSelect, children }) => {
  const recentPlaces = useDeviceStore('history', (state) => state.recentPlaces);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
      {children}
      {recentPlaces.length > 0 && (
        <Text role="heading" variant="overline" style={styles.heading}>
          Recent
        </Text>
      )}
      {recentPlaces.map((place) => (
        <PlaceRow key={place.id} place={place} icon="time-outline" onSelect={onSelect} />
      ))}
      <Text role="heading" variant="overline" style={styles.heading}>
        Popular cities
      </Text>
      <View style={styles.cities}>
        {popularCities.map((city) => (
          <Chip key={city.id} title={city.name} onPress={() => onSelect(city)} />
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  cities: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.gutter },
});

export default PlaceSuggestions;
