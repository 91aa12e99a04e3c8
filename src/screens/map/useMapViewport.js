import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDeviceStore } from '../../hooks/useRuntime';
import { getSteppedZoom } from './camera';

// Further out than this, the map shows several cities, and no one area to compare or save.
const MIN_CITY_ZOOM = 7;

/** The map's `viewport` (see camera.js), and the layout handler that measures it. */
export default function useMapViewport() {
  const bbox = useDeviceStore('map', (state) => state.bbox);
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState(windowSize);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that is out of view can report no size.
    if (layout.width > 0) setSize(layout);
  };

  const viewport = { bbox, width, height };
  return { viewport, isCountryView: getSteppedZoom(viewport) < MIN_CITY_ZOOM, handleLayout };
}
