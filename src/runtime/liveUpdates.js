import { Platform } from 'react-native';

import { subscribeToAppState } from '../utils/appState';
import { cacheMessage } from './messaging/historyCache';
import { refreshInbox, restartQueries } from './messaging/inboxCache';
import { deliverMissedNotifications, deliverNotifications } from './messaging/notificationDelivery';
import startSocket from './messaging/socket';

// The next `ready` event repeats the work, so a failure is only logged.
const logFailure = (error) => console.warn('Live update failed', error.code ?? error);

/** Applies the account's socket events and shows its notifications. Returns the function that stops both. */
export function startLiveUpdates(account) {
  let isDeviceRegistered = false;

  async function registerDevice() {
    if (isDeviceRegistered) return;
    await account.services.notifications.registerDevice({ token: account.installationId, platform: Platform.OS });
    isDeviceRegistered = true;
  }

  const handlerByEventType = {
    ready: () =>
      Promise.all([
        refreshInbox(account),
        restartQueries(account, ['messages']),
        deliverMissedNotifications(account),
        registerDevice(),
      ]),
    message({ message }) {
      cacheMessage(account, message);
      return refreshInbox(account);
    },
    conversation: () => refreshInbox(account),
    notification: ({ notification }) => deliverNotifications(account, [notification]),
  };

  const stopSocket = startSocket(account, (event) => handlerByEventType[event.type]?.(event).catch(logFailure));
  // Some networks block WebSockets, so this does not wait for `ready`.
  const unsubscribe = subscribeToAppState((appState) => {
    if (appState === 'active' && account.network.isOnline()) deliverMissedNotifications(account).catch(logFailure);
  });

  return () => {
    stopSocket();
    unsubscribe();
    account.adapters.notifications.dismissAll().catch(logFailure);
  };
}
