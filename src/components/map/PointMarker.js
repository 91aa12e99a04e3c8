import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { borders, colors, radius, sizes } from '../../theme';
import { mapSizes, markerLayers, pinShadow } from '../../theme/map';
import Icon from '../common/Icon';

// A marker is centred on its point, so the frame's lower half is empty and the stem ends at its middle.
const FRAME_SIZE = { width: sizes.touchTarget, height: 2 * (mapSizes.emblem + mapSizes.stemHeight) };

/** An icon on a stem that points at one spot. */
const PointMarker = ({ icon, fill = colors.panel, color = colors.accent, ...markerProps }) => {
  const { Marker } = useRuntime().adapters.MapView;
  return (
    <Marker size={FRAME_SIZE} zIndex={markerLayers.reference} {...markerProps}>
      <View style={[styles.emblem, { backgroundColor: fill }]}>
        <Icon name={icon} size="small" color={color} />
      </View>
      <View style={styles.stem} />
    </Marker>
  );
};

const styles = StyleSheet.create({
  emblem: {
    alignItems: 'center',
    alignSelf: 'center',
    borderColor: colors.panel,
    borderRadius: radius.pill,
    borderWidth: borders.thick,
    height: mapSizes.emblem,
    justifyContent: 'center',
    width: mapSizes.emblem,
    ...pinShadow,
  },
  stem: {
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderBottomLeftRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    height: mapSizes.stemHeight,
    width: mapSizes.stemWidth,
  },
});

export default PointMarker;
