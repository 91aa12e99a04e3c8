import { buildAccountKey, openPersistedStore } from './persistence';

// Twice the size of a page of unacknowledged notifications.
const MAX_HANDLED_IDS = 100;

/** The notifications that this device has dealt with. */
export function openNotificationStore(userId) {
  return openPersistedStore(buildAccountKey(userId, 'notifications'), (set) => ({
    /** The server repeats a notification until its acknowledgement arrives, which may be after a restart. */
    handledIds: [],
    markHandled: (id) => set(({ handledIds }) => ({ handledIds: [id, ...handledIds].slice(0, MAX_HANDLED_IDS) })),
    unmarkHandled: (id) => set(({ handledIds }) => ({ handledIds: handledIds.filter((other) => other !== id) })),
  }));
}
