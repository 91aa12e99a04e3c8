import { openPersistedStore } from './persistence';

export function openSessionStore() {
  return openPersistedStore(
    'session',
    () => ({
      installationId: null,
      user: null,
      lastUserId: null,
      /** 'renter' or 'owner'. */
      mode: 'renter',
      /** The services and stores of the current user, from runtime/account.js. */
      account: null,
      /** True when the last session ended with a 401. */
      isExpired: false,
      /** Resumes the action that asked for sign-in. */
      onSignInClosed: null,
    }),
    { partialize: ({ installationId, user, lastUserId, mode }) => ({ installationId, user, lastUserId, mode }) },
  );
}
