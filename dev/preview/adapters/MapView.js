import 'leaflet/dist/leaflet.css';

import { map as createMap, tileLayer } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '../../../src/utils/bbox';
import MapMarker, { LeafletMapContext } from './MapMarker';

const CONTAINER_STYLE = { background: 'none', inset: 0, position: 'absolute', zIndex: 0 };

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  fadeAnimation: false,
  inertia: false,
  // Leaflet ignores a camera move that arrives during a zoom animation.
  zoomAnimation: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

const toBounds = ([south, west, north, east]) => [
  [south, west],
  [north, east],
];

/** The stand-in for src/adapters/MapView.js, on Leaflet. A right click is a long press. */
const MapView = ({ label, tileUrl, initialBbox, targetBbox, isAnimated, onSettle, onPress, onLongPress, children }) => {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  const handlePress = useEffectEvent(({ latlng }) => onPress?.({ ...latlng }));
  const handleLongPress = useEffectEvent(({ latlng }) => onLongPress?.({ ...latlng }));
  const handleSettle = useEffectEvent((bounds) =>
    onSettle?.([bounds.getSouth(), bounds.getWest(), bounds.getNorth(), bounds.getEast()]),
  );
  const getOpeningBounds = useEffectEvent(() => toBounds(targetBbox ?? initialBbox));

  useEffect(() => {
    const container = containerRef.current;
    let leafletMap;

    // A screen lower in the stack has no size, so the map is created and resized only while it shows.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      if (leafletMap) {
        leafletMap.invalidateSize();
        return;
      }
      leafletMap = createMap(container, MAP_OPTIONS)
        .on('click', (event) => handlePress(event))
        .on('contextmenu', (event) => handleLongPress(event))
        .on('moveend', () => handleSettle(leafletMap.getBounds()));
      leafletMap.fitBounds(getOpeningBounds()).addLayer(tileLayer(tileUrl));
      setMap(leafletMap);
    });
    resizeObserver.observe(container);

    return () => {
      resizeObserver.disconnect();
      leafletMap?.remove();
    };
  }, [tileUrl]);

  useEffect(() => {
    if (targetBbox) map?.fitBounds(toBounds(targetBbox), { animate: isAnimated ? undefined : false });
  }, [map, targetBbox, isAnimated]);

  return (
    <div ref={containerRef} role="group" aria-label={label} style={CONTAINER_STYLE}>
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
};

MapView.Marker = MapMarker;

export default MapView;
