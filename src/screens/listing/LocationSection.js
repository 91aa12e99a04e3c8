import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import Text from '../../components/common/Text';
import PinMap from '../../components/map/PinMap';
import { sizes } from '../../theme';
import { formatPlaceName } from '../../utils/listingText';
import Section from './Section';

/** The filters that describe homes like `listing`, where 4 means 4 or more. */
function buildSimilarFilters({ type, bedrooms, isRoomKitchen, sharingCount }) {
  return {
    types: [type],
    isRoomKitchen,
    bedrooms: bedrooms && !isRoomKitchen ? [Math.min(bedrooms, 4)] : [],
    sharingCounts: sharingCount ? [Math.min(sharingCount, 4)] : [],
  };
}

const LocationSection = ({ listing }) => {
  const navigation = useNavigation();
  const { lat, lng, localityId } = listing;
  const address = [listing.buildingName, formatPlaceName(listing.localityName, listing.city)]
    .filter(Boolean)
    .join(', ');

  return (
    <Section title="Location">
      <Text selectable>{address}</Text>
      <Card isFlush>
        <PinMap point={{ lat, lng }} style={styles.map} />
        <Divider />
        <ListRow
          icon="stats-chart-outline"
          title="Compare rents nearby"
          onPress={() => navigation.navigate('Compare', { localityId, filters: buildSimilarFilters(listing) })}
        />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  map: { borderRadius: 0, height: sizes.smallMap },
});

export default LocationSection;
