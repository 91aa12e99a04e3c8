import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '../../components/common/Screen';
import { useDeviceStore, useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { containsPoint } from '../../utils/bbox';
import FilterChips from './FilterChips';
import MapLayer from './MapLayer';
import ResultList from './ResultList';
import SaveSearchButton from './SaveSearchButton';
import SearchBar from './SearchBar';
import useAndroidBack from './useAndroidBack';
import useListingSearch from './useListingSearch';
import useMapViewport from './useMapViewport';
import useSearchNotice from './useSearchNotice';
import useSelection from './useSelection';

const MapScreen = ({ navigation }) => {
  const { setListOpen, setSelection } = useRuntime().stores.map.getState();
  const isListOpen = useDeviceStore('map', (state) => state.isListOpen);
  const searchedPlace = useDeviceStore('map', (state) => state.place);
  const insets = useSafeAreaInsets();
  const { viewport, isCountryView, handleLayout } = useMapViewport();
  const search = useListingSearch();
  const notice = useSearchNotice(search, viewport, isCountryView);
  const selection = useSelection(search.result);
  const shownPlace =
    searchedPlace && !isCountryView && containsPoint(viewport.bbox, searchedPlace) ? searchedPlace : null;

  const closeList = () => setListOpen(false);
  const closeCard = () => setSelection(null);
  useAndroidBack(isListOpen ? closeList : selection && closeCard);

  const openListing = useCallback(({ id }) => navigation.navigate('ListingDetail', { listingId: id }), [navigation]);

  return (
    <Screen>
      <View onLayout={handleLayout} style={styles.screen}>
        <MapLayer
          viewport={viewport}
          isCountryView={isCountryView}
          isCovered={isListOpen}
          result={search.result}
          notice={isListOpen ? null : notice}
          selection={selection}
          onOpenListing={openListing}
        />
        <View style={[styles.header, isListOpen && styles.listHeader, { paddingTop: insets.top + spacing.sm }]}>
          <SearchBar place={shownPlace} isLoading={search.status === 'loading'} />
          <FilterChips isFloating={!isListOpen} />
          {!isListOpen && !isCountryView && <SaveSearchButton viewport={viewport} place={shownPlace} />}
        </View>
        <ResultList
          isOpen={isListOpen}
          search={search}
          notice={notice}
          onOpenListing={openListing}
          onClose={closeList}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { pointerEvents: 'box-none' },
  listHeader: { backgroundColor: colors.card, pointerEvents: 'auto' },
});

export default MapScreen;
