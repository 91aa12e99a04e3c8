import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import BaseMap from '../../components/map/BaseMap';
import PointMarker from '../../components/map/PointMarker';
import { useDeviceStore, useRuntime } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { playSelectionHaptic } from '../../utils/feedback';
import { buildClusterTarget, getSteppedZoom } from './camera';
import ListingPins from './ListingPins';
import { sortByDistance } from './sortListings';
import UserDot from './UserDot';
import workplaceKinds from './workplaceKinds';
import WorkplaceSheet from './WorkplaceSheet';

const MAX_PREVIEW_COUNT = 20;

/** The map with its markers. `onSelect` receives the listings to preview, the pressed one first. */
const ResultMap = ({ viewport, result, selectedListing, userPoint, onSelect }) => {
  const { moveCamera, settleCamera, setSelection } = useRuntime().stores.map.getState();
  const targetBbox = useDeviceStore('map', (state) => state.targetBbox);
  const workplace = useDeviceStore('history', (state) => state.workplace);
  const isFocused = useIsFocused();
  const [workplaceCandidate, setWorkplaceCandidate] = useState(null);

  const handlePinPress = (listings) => {
    playSelectionHaptic();
    if (listings.length === 1) {
      const neighbours = sortByDistance(result.listings, listings[0]).slice(0, MAX_PREVIEW_COUNT);
      onSelect(neighbours);
      return;
    }
    const clusterTarget = buildClusterTarget(viewport, listings);
    if (clusterTarget) {
      setSelection(null);
      moveCamera(clusterTarget);
    } else {
      onSelect(listings);
    }
  };

  const handleLongPress = (point) => {
    playSelectionHaptic();
    // A reverse lookup would name the spot, but would also send it to the server.
    setWorkplaceCandidate({ name: 'Pinned spot', ...point });
  };

  return (
    <>
      <BaseMap
        label="Map of rentals"
        initialBbox={viewport.bbox}
        targetBbox={isFocused ? targetBbox : null}
        onSettle={settleCamera}
        onPress={() => setSelection(null)}
        onLongPress={handleLongPress}
        style={StyleSheet.absoluteFill}
      >
        {userPoint && <UserDot point={userPoint} />}
        {workplace && (
          <PointMarker
            key={workplace.kind}
            label={`${workplaceKinds[workplace.kind].title}: ${workplace.name}`}
            icon={workplaceKinds[workplace.kind].icon}
            fill={colors.accent}
            color={colors.panel}
            point={workplace}
            onPress={() => setWorkplaceCandidate(workplace)}
          />
        )}
        <ListingPins
          result={result}
          zoom={getSteppedZoom(viewport)}
          selectedListing={selectedListing}
          onPress={handlePinPress}
        />
      </BaseMap>
      {workplaceCandidate && <WorkplaceSheet place={workplaceCandidate} onClose={() => setWorkplaceCandidate(null)} />}
    </>
  );
};

export default ResultMap;
