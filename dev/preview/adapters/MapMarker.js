import { divIcon, marker as createMarker } from 'leaflet';
import { createContext, useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

// Leaflet adds a marker's vertical position to its z-index.
const Z_INDEX_SCALE = 10000;

export const LeafletMapContext = createContext(null);

/** The stand-in for `MapView.Marker`: a Leaflet marker that holds the same React children. */
const MapMarker = ({ point, size, label, zIndex, onPress, onDragEnd, children }) => {
  const map = useContext(LeafletMapContext);
  const [content] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker(point, {
      icon: divIcon({ html: content, className: '', iconSize: [size.width, size.height] }),
      zIndexOffset: zIndex * Z_INDEX_SCALE,
      interactive: Boolean(onPress || onDragEnd),
      draggable: Boolean(onDragEnd),
      keyboard: false,
    }),
  );
  const handlePress = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent(() => onDragEnd({ ...marker.getLatLng() }));
  const role = onPress ? 'button' : 'img';

  useLayoutEffect(() => {
    marker.on({ click: () => handlePress(), dragend: () => handleDragEnd() }).addTo(map);
    return () => marker.remove().off();
  }, [map, marker]);

  useLayoutEffect(() => {
    marker.setLatLng([point.lat, point.lng]);
    marker.getElement().setAttribute('role', role);
    marker.getElement().setAttribute('aria-label', label);
  }, [marker, point.lat, point.lng, role, label]);

  return createPortal(<View style={size}>{children}</View>, content);
};

export default MapMarker;
