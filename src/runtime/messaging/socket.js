import { isAppInForeground, subscribeToAppState } from '../../utils/appState';

const CLOSE_UNAUTHENTICATED = 4401;
const READY_TIMEOUT_MS = 15000;
// The server sends a heartbeat every 25 s, so this allows one to be lost.
const HEARTBEAT_TIMEOUT_MS = 60000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;

/** Jitter spreads the reconnections of every phone after a server restart. */
function computeReconnectDelay(failureCount) {
  const maxDelay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/**
 * Keeps the account's WebSocket open while the app is online and in the foreground, and passes each SocketEvent to
 * `onEvent`. Returns the function that closes it.
 */
export default function startSocket({ apiUrl, token, network, onUnauthenticated }, onEvent) {
  let socket = null;
  let failureCount = 0;
  // The watchdog while `socket` is set, and the reconnection delay otherwise.
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  /** A dead connection may never report its close, so the handlers are detached first. */
  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    disconnect();
    setTimer(connect, computeReconnectDelay(failureCount));
    failureCount += 1;
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') failureCount = 0;
    setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    onEvent(event);
  }

  function handleClose({ code }) {
    if (code !== CLOSE_UNAUTHENTICATED) {
      scheduleReconnect();
      return;
    }
    disconnect();
    onUnauthenticated();
  }

  function connect() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    setTimer(scheduleReconnect, READY_TIMEOUT_MS);
  }

  function updateConnection() {
    if (!network.isOnline() || !isAppInForeground()) disconnect();
    else if (!socket) connect();
  }

  const unsubscribeFunctions = [network.store.subscribe(updateConnection), subscribeToAppState(updateConnection)];
  updateConnection();
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}
