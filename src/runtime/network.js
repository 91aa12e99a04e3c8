import axios from 'axios';
import { createStore } from 'zustand';

import { REQUEST_TIMEOUT_MS } from '../services/client';

const PROBE_INTERVAL_MS = 3000;

/** The app is online while the device has a connection and no call has found the server unreachable. */
export function createNetworkMonitor({ apiUrl, connectivity }) {
  const store = createStore(() => ({ isOnline: true }));
  let isDeviceConnected = true;
  let probeTimer;

  async function probeServer() {
    try {
      await axios.get(`${apiUrl}/healthz`, { timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
      store.setState({ isOnline: isDeviceConnected });
    } catch {
      reportUnreachable();
    }
  }

  function reportUnreachable() {
    store.setState({ isOnline: false });
    clearTimeout(probeTimer);
    if (isDeviceConnected) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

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
