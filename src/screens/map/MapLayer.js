import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { mapColors, mapSizes } from '../../theme/map';
import { getCenter } from '../../utils/bbox';
import { buildRevealTarget, buildZoomTarget } from './camera';
import CityPicker from './CityPicker';
import MapButtons from './MapButtons';
import PreviewCarousel from './PreviewCarousel';
import ResultMap from './ResultMap';
import StatusCard from './StatusCard';
import useUserLocation from './useUserLocation';
import ZoomHint from './ZoomHint';

const FADE_LOCATIONS = [0, 0.72, 1];

/** The map and the controls along its bottom. It stays mounted under the list, which keeps its camera and cards. */
const MapLayer = ({ viewport, isCountryView, isCovered, result, notice, selection, onOpenListing }) => {
  const navigation = useNavigation();
  const mapStore = useRuntime().stores.map;
  const { moveCamera, setListOpen, setSelection } = mapStore.getState();
  const { userPoint, showUserLocation, isLocating } = useUserLocation(isCountryView);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const covered = {
    top: insets.top + mapSizes.coveredTop,
    bottom: isNarrow ? mapSizes.narrowCoveredBottom : mapSizes.coveredBottom,
  };

  const handleSelect = (newSelection) => {
    setSelection(newSelection);
    const revealTarget = buildRevealTarget(viewport, newSelection.listings[newSelection.index], covered);
    if (revealTarget) moveCamera(revealTarget);
  };

  const handleCompare = () =>
    navigation.navigate('Compare', { ...getCenter(viewport.bbox), filters: mapStore.getState().filters });

  const renderCard = () => {
    if (selection) {
      return (
        <PreviewCarousel
          key={selection.key}
          selection={selection}
          pageWidth={viewport.width}
          onIndexChange={(index) => handleSelect({ ...selection, index })}
          onOpen={onOpenListing}
        />
      );
    }
    if (isCountryView) return <CityPicker notice={notice} hasMore={result.hasMore} />;
    return notice && <StatusCard {...notice} />;
  };
  const card = renderCard();

  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <ResultMap
        viewport={viewport}
        result={result}
        selectedListing={selection?.listings[selection.index]}
        userPoint={userPoint}
        onSelect={(listings) => handleSelect({ listings, index: 0, key: (selection?.key ?? 0) + 1 })}
      />
      <LinearGradient
        colors={mapColors.headerFade}
        locations={FADE_LOCATIONS}
        style={[styles.fade, { height: insets.top + mapSizes.headerFade }]}
      />
      <View style={styles.controls}>
        {result.hasMore && !card && <ZoomHint onPress={() => moveCamera(buildZoomTarget(viewport, 1))} />}
        {!(isNarrow && selection) && (
          <MapButtons
            result={result}
            isLocating={isLocating}
            isCountryView={isCountryView}
            onCompare={handleCompare}
            onOpenList={() => setListOpen(true)}
            onLocate={showUserLocation}
          />
        )}
        {card}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
  controls: { bottom: spacing.xl, gap: spacing.md, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
});

export default MapLayer;
