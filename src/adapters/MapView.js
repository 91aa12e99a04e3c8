import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker as NativeMarker, UrlTile } from 'react-native-maps';

import { getCenter, MAX_ZOOM, MIN_ZOOM } from '../utils/bbox';

const TILE_PIXELS = 512;
const CAMERA_ANIMATION_MS = 350;
// On iOS a marker press also reaches the map's onPress, once the double-tap recogniser has failed.
const MARKER_PRESS_WINDOW_MS = 600;
// For Android. iOS centres a marker's view by default.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const readPoint = ({ nativeEvent: { coordinate } }) => ({ lat: coordinate.latitude, lng: coordinate.longitude });

function toRegion(bbox) {
  const [south, west, north, east] = bbox;
  return { ...toCoordinate(getCenter(bbox)), latitudeDelta: north - south, longitudeDelta: east - west };
}

function toBbox({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const halfWidth = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  return [latitude - latitudeDelta / 2, longitude - halfWidth, latitude + latitudeDelta / 2, longitude + halfWidth];
}

/** Centres `children`, of a fixed `size`, on `point`. Android draws them once, so a new appearance needs a new key. */
const Marker = ({ point, size, label, zIndex, onPress, onDragEnd, children }) => (
  <NativeMarker
    coordinate={toCoordinate(point)}
    anchor={CENTER_ANCHOR}
    zIndex={zIndex}
    accessible
    accessibilityRole={onPress ? 'button' : 'image'}
    accessibilityLabel={label}
    draggable={Boolean(onDragEnd)}
    stopPropagation
    onPress={onPress && (() => onPress())}
    onDragEnd={onDragEnd && ((event) => onDragEnd(readPoint(event)))}
  >
    <View collapsable={false} style={size}>
      {children}
    </View>
  </NativeMarker>
);

/**
 * A map of the tiles at `tileUrl` that fills its parent. It opens on `initialBbox`, moves to each new `targetBbox`,
 * and passes its viewport to `onSettle`. Its children are `MapView.Marker` elements.
 */
const MapView = ({
  label,
  tileUrl,
  initialBbox,
  targetBbox,
  isAnimated,
  isStatic = false,
  onSettle,
  onPress,
  onLongPress,
  children,
}) => {
  const mapRef = useRef(null);
  const markerPressTimeRef = useRef(0);
  const [initialRegion] = useState(() => toRegion(initialBbox));
  // Android recreates the map when its screen returns to view, and drops a camera move made before it is ready.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    if (readyCount === 0 || !targetBbox) return;
    mapRef.current.animateToRegion(toRegion(targetBbox), isAnimated ? CAMERA_ANIMATION_MS : 0);
  }, [readyCount, targetBbox, isAnimated]);

  const handlePress = (event) => {
    if (Date.now() - markerPressTimeRef.current > MARKER_PRESS_WINDOW_MS) onPress?.(readPoint(event));
  };

  const handleRegionChangeComplete = (region) => {
    // A map that is not laid out yet reports a region with no area.
    if (region.latitudeDelta > 0) onSettle?.(toBbox(region));
  };

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onRegionChangeComplete={handleRegionChangeComplete}
      onMarkerPress={() => (markerPressTimeRef.current = Date.now())}
      onPress={handlePress}
      onLongPress={(event) => onLongPress?.(readPoint(event))}
    >
      <UrlTile urlTemplate={tileUrl} tileSize={TILE_PIXELS} maximumNativeZ={MAX_ZOOM} shouldReplaceMapContent />
      {children}
    </NativeMapView>
  );
};

MapView.Marker = Marker;

export default MapView;
