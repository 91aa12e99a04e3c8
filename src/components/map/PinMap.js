import { useState } from 'react';

import { buildBboxAround, INDIA_BBOX } from '../../utils/bbox';
import { measureDistance } from '../../utils/distance';
import BaseMap from './BaseMap';
import PointMarker from './PointMarker';

const STREET_ZOOM = 16;
const STATIC_ZOOM = 15;
// The server rounds coordinates, and that must not move the camera.
const SAME_POINT_METERS = 1;

/**
 * A map with one pin at `point`, or of all India while `point` is null. With `onChange`, a tap or a drag moves the pin.
 * The camera follows a `point` that was changed in any other way.
 */
const PinMap = ({ point, onChange, style }) => {
  const zoom = onChange ? STREET_ZOOM : STATIC_ZOOM;
  const [shownPoint, setShownPoint] = useState(point);
  const [initialBbox] = useState(point ? buildBboxAround(point, zoom) : INDIA_BBOX);
  const [targetBbox, setTargetBbox] = useState(null);
  const [touchedPoint, setTouchedPoint] = useState(null);

  const isAt = (other) => Boolean(other) && measureDistance(point, other) < SAME_POINT_METERS;
  if (point && !isAt(shownPoint)) {
    // The first pin is set from far above, so the camera follows that one too.
    if (!shownPoint || !isAt(touchedPoint)) setTargetBbox(buildBboxAround(point, zoom));
    setShownPoint(point);
    setTouchedPoint(null);
  }

  const handleMove = (newPoint) => {
    setTouchedPoint(newPoint);
    onChange(newPoint);
  };

  return (
    <BaseMap
      label="Location map"
      initialBbox={initialBbox}
      targetBbox={targetBbox}
      isStatic={!onChange}
      onPress={onChange && handleMove}
      style={style}
    >
      {point && <PointMarker label="Location pin" icon="home" point={point} onDragEnd={onChange && handleMove} />}
    </BaseMap>
  );
};

export default PinMap;
