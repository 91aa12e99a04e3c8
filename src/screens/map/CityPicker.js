import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../components/common/Chip';
import popularCities from '../../components/map/popularCities';
import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import StatusCard from './StatusCard';

const INVITATION = {
  icon: 'compass-outline',
  title: 'Where are you looking?',
  message: 'Pick a city, or search above.',
};

/** The first step on the all-India view. A `notice` from useSearchNotice replaces its heading. */
const CityPicker = ({ notice }) => {
  const showPlace = useDeviceStore('map', (state) => state.showPlace);
  return (
    <StatusCard {...(notice ?? INVITATION)}>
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
