import { AppState } from 'react-native';

const listeners = new Set();

/** Starts the test in the foreground, with no listener left from an earlier test. */
export function installFakeAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventType, listener) => {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(appState) {
  AppState.currentState = appState;
  [...listeners].forEach((listener) => listener(appState));
}
