import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { borders, colors, radius } from '../../theme';
import { mapSizes, markerLayers, pinShadow } from '../../theme/map';

const FRAME_SIZE = { width: mapSizes.emblem, height: mapSizes.emblem };

const UserDot = ({ point }) => {
  const { Marker } = useRuntime().adapters.MapView;
  return (
    <Marker label="Your location" point={point} size={FRAME_SIZE} zIndex={markerLayers.reference}>
      <View style={styles.dot} />
    </Marker>
  );
};

const styles = StyleSheet.create({
  dot: {
    backgroundColor: colors.action,
    borderColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: borders.indicator,
    height: mapSizes.locationDot,
    margin: 'auto',
    width: mapSizes.locationDot,
    ...pinShadow,
  },
});

export default memo(UserDot);
