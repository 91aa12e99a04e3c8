import { AppState } from 'react-native';

/** iOS reports 'inactive' under a system dialog, which still counts as the foreground. */
export function isAppInForeground() {
  return AppState.currentState !== 'background';
}

/** Calls `listener` at each change of the app's state, and returns the function that unsubscribes it. */
export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
