import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import useOpenTab from '../../hooks/useOpenTab';
import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { createRentScale, pickHomeGroup } from './comparison';
import HomeGroupChips from './HomeGroupChips';
import LocalityRow from './LocalityRow';
import MedianPanel from './MedianPanel';
import useComparison from './useComparison';

const CompareScreen = ({ navigation, route }) => {
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const showPlace = useDeviceStore('map', (state) => state.showPlace);
  const [homeGroup, setHomeGroup] = useState(() => pickHomeGroup(route.params.filters));
  const query = useComparison(route.params, homeGroup);
  const localities = query.data?.localities ?? [];
  const [currentLocality] = localities;
  const scaleRent = createRentScale(localities);

  const handleSelect = ({ id, name, city, lat, lng }) => {
    showPlace({ id, name, city, lat, lng, kind: 'locality' });
    openTab('Map');
  };

  return (
    <Screen>
      <ScreenHeader title="Compare localities" />
      <View style={styles.chips}>
        <HomeGroupChips homeGroup={homeGroup} onChange={setHomeGroup} />
      </View>
      <QueryList
        query={query}
        items={localities}
        subject="the comparison"
        skeletonLayout="text"
        ListHeaderComponent={currentLocality && <MedianPanel locality={currentLocality} homeGroup={homeGroup} />}
        renderItem={({ item }) => (
          <LocalityRow locality={item} currentLocality={currentLocality} scaleRent={scaleRent} onPress={handleSelect} />
        )}
        emptyState={
          <EmptyState
            icon="map-outline"
            title="No locality here"
            message="Move the map to a town or a neighbourhood, then compare again."
            actionTitle="Back to the map"
            onAction={navigation.goBack}
          />
        }
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.gutter }]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  list: { gap: spacing.sm, paddingTop: spacing.xs },
});

export default CompareScreen;
