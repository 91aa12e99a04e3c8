import createServices from '../services';
import { openComposerStore } from '../stores/composerStore';
import { openNotificationStore } from '../stores/notificationStore';
import { openDrafts } from './drafts';
import { startLiveUpdates } from './liveUpdates';
import { openWriteQueue } from './writeQueue';
import writeTypes from './writes';

/**
 * Everything that belongs to one user, or to the signed-out user when `userId` is null. Its services, query keys and
 * stores are bound to that user, so a late response or a queued write can never reach another account.
 */
export async function openAccount(environment, { userId, token, setUser, onUnauthenticated }) {
  const { apiUrl, network, queryClient } = environment;
  const buildQueryKey = (...parts) => ['account', userId, ...parts];
  const account = {
    ...environment,
    userId,
    token,
    setUser,
    onUnauthenticated,
    buildQueryKey,
    /** True after sign-out, when a late response must store nothing. */
    isStopped: false,
    /** The thread on screen, whose messages need no notification. */
    openConversationId: null,
    services: createServices({ apiUrl, token, onUnauthenticated, onUnreachable: network.reportUnreachable }),
    refreshQueries: (...parts) => queryClient.invalidateQueries({ queryKey: buildQueryKey(...parts) }),
  };
  account.writeQueue = await openWriteQueue(account, writeTypes);
  account.drafts = await openDrafts(account);
  account.composerStore = await openComposerStore(userId);
  account.notificationStore = await openNotificationStore(userId);
  return account;
}

/** Starts the account's background work, and returns the function that stops it and drops its cached queries. */
export function startAccount(account) {
  // The stored cache lags behind, so it can still hold a session that ended just before the app closed.
  account.queryClient.removeQueries({
    queryKey: ['account'],
    predicate: ({ queryKey }) => queryKey[1] !== account.userId,
  });

  const stopFunctions = [account.writeQueue.start(), account.composerStore.close, account.notificationStore.close];
  if (account.userId) stopFunctions.push(account.drafts.start(), startLiveUpdates(account));
  return () => {
    account.isStopped = true;
    stopFunctions.forEach((stop) => stop());
    account.queryClient.removeQueries({ queryKey: account.buildQueryKey() });
  };
}
