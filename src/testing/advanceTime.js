import { act } from '@testing-library/react-native';

/** Runs the fake timers. The default lets requests, retries and debounces finish. */
export default function advanceTime(durationMs = 2000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
