import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../components/common/Chip';
import popularCities from '../../components/map/popularCities';
import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import StatusCard from './StatusCard';

/** The first step on the all-India view. A `notice` from useSearchNotice replaces its heading. */
const CityPicker = ({ notice, hasMore }) => {
  const showPlace = useDeviceStore('map', (state) => state.showPlace);
  const message = hasMore ? 'Zoom in to see more, or pick a city.' : 'Pick a city, or search above.';
  return (
    <StatusCard {...(notice ?? { icon: 'compass-outline', title: 'Where are you looking?', message })}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cities}>
        {popularCities.map((city) => (
          <Chip key={city.id} title={city.name} onPress={() => showPlace(city)} />
        ))}
      </ScrollView>
    </StatusCard>
  );
};

const styles = StyleSheet.create({
  cities: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default CityPicker;
