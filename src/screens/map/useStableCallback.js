import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `callback`, so that memoised children skip a render. */
export default function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
