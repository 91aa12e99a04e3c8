import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import PlaceSearch from '../../components/map/PlaceSearch';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { getCenter } from '../../utils/bbox';
import useMapViewport from './useMapViewport';
import WorkplaceRow from './WorkplaceRow';
import WorkplaceSheet from './WorkplaceSheet';

/** Moves the map to a place, or with the `isForWorkplace` param sets the workplace. */
const PlaceSearchScreen = ({ navigation, route }) => {
  const { stores } = useRuntime();
  const { viewport, isCountryView } = useMapViewport();
  const [workplaceCandidate, setWorkplaceCandidate] = useState(null);
  const center = isCountryView ? undefined : getCenter(viewport.bbox);

  const handleShowPlace = (place) => {
    stores.history.getState().addRecentPlace(place);
    stores.map.getState().showPlace(place);
    navigation.goBack();
  };

  const handleShowWorkplace = (workplace) => {
    stores.map.getState().showPoint(workplace);
    navigation.goBack();
  };

  const handleWorkplaceSet = () => {
    setWorkplaceCandidate(null);
    navigation.goBack();
  };

  if (!route.params?.isForWorkplace) {
    return (
      <Screen>
        <PlaceSearch center={center} onSelect={handleShowPlace} onClose={navigation.goBack}>
          <WorkplaceRow onShow={handleShowWorkplace} />
        </PlaceSearch>
      </Screen>
    );
  }
  return (
    <Screen>
      <PlaceSearch
        center={center}
        placeholder="Office, college or locality"
        onSelect={setWorkplaceCandidate}
        onClose={navigation.goBack}
      >
        <Notice
          icon="briefcase-outline"
          message="Search for your tech park, college or its locality. For an exact spot, press and hold it on the map."
          style={styles.notice}
        />
      </PlaceSearch>
      {workplaceCandidate && (
        <WorkplaceSheet
          place={workplaceCandidate}
          onSet={handleWorkplaceSet}
          onClose={() => setWorkplaceCandidate(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});

export default PlaceSearchScreen;
