import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/common/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, radius } from '../../theme';
import { mapColors, mapSizes, markerLayers } from '../../theme/map';

const FRAME_SIZE = { width: mapSizes.clusterHalo, height: mapSizes.clusterHalo };

/** `listingId` is any one listing of the cluster, and is passed to `onPress`. */
const ClusterPin = ({ listingId, countText, lat, lng, onPress }) => {
  const { Marker } = useRuntime().adapters.MapView;
  return (
    <Marker
      key={countText}
      point={{ lat, lng }}
      size={FRAME_SIZE}
      zIndex={markerLayers.listing}
      label={`${countText} homes`}
      onPress={() => onPress(listingId)}
    >
      <View style={styles.halo}>
        <View style={styles.circle}>
          <Text variant="caption" weight="bold" color={colors.onDark} allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  halo: {
    alignItems: 'center',
    backgroundColor: mapColors.halo,
    borderRadius: radius.pill,
    flex: 1,
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.action,
    borderRadius: radius.pill,
    height: mapSizes.cluster,
    justifyContent: 'center',
    width: mapSizes.cluster,
  },
});

export default memo(ClusterPin);
