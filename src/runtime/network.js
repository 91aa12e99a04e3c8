import axios from 'axios';
import { createStore } from 'zustand';

import { REQUEST_TIMEOUT_MS } from '../services/client';
import { isAppInForeground, subscribeToAppState } from '../utils/appState';

const PROBE_INTERVAL_MS = 3000;
// iOS reports the calls that it cut off in the background only after the app has resumed.
const RESUME_WINDOW_MS = 1000;

/** The app is online while the device has a connection and no call has found the server unreachable. */
export function createNetworkMonitor({ apiUrl, connectivity }) {
  const store = createStore(() => ({ isOnline: true }));
  let isDeviceConnected = true;
  let probeTimer;
  let resumeTime = -Infinity;

  async function probeServer() {
    try {
      await axios.get(`${apiUrl}/healthz`, { timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
      store.setState({ isOnline: isDeviceConnected });
    } catch {
      markOffline();
    }
  }

  function markOffline() {
    store.setState({ isOnline: false });
    clearTimeout(probeTimer);
    if (isDeviceConnected) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

  /** The system drops the connections of a suspended app, so such a failure counts only if a probe confirms it. */
  function reportUnreachable() {
    if (isAppInForeground() && Date.now() - resumeTime > RESUME_WINDOW_MS) markOffline();
    else probeServer();
  }

  subscribeToAppState((appState) => {
    if (appState !== 'active') return;
    resumeTime = Date.now();
    if (isDeviceConnected && !store.getState().isOnline) probeServer();
  });

  connectivity.subscribe((isConnected) => {
    isDeviceConnected = isConnected;
    clearTimeout(probeTimer);
    store.setState({ isOnline: isConnected });
  });

  return {
    store,
    reportUnreachable,
    isOnline: () => store.getState().isOnline,
    /** Calls `listener` at each return to online, and returns the function that unsubscribes it. */
    onReconnect: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) listener();
      }),
  };
}
