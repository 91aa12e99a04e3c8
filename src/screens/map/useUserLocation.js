import { useEffect, useEffectEvent, useState } from 'react';

import useLocateUser from '../../hooks/useLocateUser';
import { useRuntime } from '../../hooks/useRuntime';

async function getPermittedPosition(location) {
  return (await location.hasPermission()) ? location.getPosition() : null;
}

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

  const [shouldLocateAtStart] = useState(isCountryView);
  const showOpeningPoint = useEffectEvent((point) => {
    // The user may have moved the map while the position was being read.
    if (point && isCountryView && !stores.map.getState().targetBbox) showPoint(point);
  });
  useEffect(() => {
    if (!shouldLocateAtStart) return;
    getPermittedPosition(adapters.location).then(
      (point) => showOpeningPoint(point),
      (error) => console.warn('The opening position is unavailable', error.code),
    );
  }, [shouldLocateAtStart, adapters]);

  return { userPoint, showUserLocation, isLocating };
}
