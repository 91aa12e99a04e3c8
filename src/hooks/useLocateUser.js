import { useCallback, useState } from 'react';

import { showErrorToast } from '../utils/feedback';
import { useRuntime } from './useRuntime';

const POSITION_TIMEOUT_MS = 15000;

function getPositionWithTimeout(location) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, new Error(`No position within ${POSITION_TIMEOUT_MS} ms`));
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** `locateUser()` asks for the permission, and resolves to `{ lat, lng }`, or to null after it has shown the reason. */
export default function useLocateUser() {
  const { location } = useRuntime().adapters;
  const [isLocating, setIsLocating] = useState(false);

  const locateUser = useCallback(async () => {
    setIsLocating(true);
    try {
      if (await location.requestPermission()) return await getPositionWithTimeout(location);
      showErrorToast('Location is off for Thikana. Allow it in settings, or search for a place');
    } catch {
      showErrorToast("Couldn't find your location. Check that location is on, or search for a place");
    } finally {
      setIsLocating(false);
    }
    return null;
  }, [location]);

  return { locateUser, isLocating };
}
