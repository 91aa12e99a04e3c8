import { useEffect, useEffectEvent, useState } from 'react';

import useLocateUser from '../../hooks/useLocateUser';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * `showUserLocation()` centres the map on the user, at `userPoint`. The map also opens there when it has no area to
 * return to (`isCountryView`) and the permission is already granted. It never asks for the permission on its own.
 */
export default function useUserLocation(isCountryView) {
  const { adapters, stores } = useRuntime();
  const { locateUser, isLocating } = useLocateUser();
  const [userPoint, setUserPoint] = useState(null);

  const showPoint = (point) => {
    setUserPoint(point);
    stores.map.getState().showPoint(point);
  };

  const showUserLocation = async () => {
    const point = await locateUser();
    if (point) showPoint(point);
  };

  // The user may have moved the map while the position was being read.
  const showOpeningPoint = useEffectEvent((point) => {
    if (isCountryView && !stores.map.getState().targetBbox) showPoint(point);
  });
  const locateAtStart = useEffectEvent(async () => {
    if (isCountryView && (await adapters.location.hasPermission()))
      showOpeningPoint(await adapters.location.getPosition());
  });
  useEffect(() => {
    locateAtStart().catch((error) => console.warn('The opening position is unavailable', error.code));
  }, []);

  return { userPoint, showUserLocation, isLocating };
}
