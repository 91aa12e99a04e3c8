import { isAppInForeground } from '../../utils/appState';

/** Notifications with the same tag replace each other, so a thread shows only its latest message. */
function buildTag({ id, target }) {
  return target.screen === 'conversation' ? target.id : id;
}

async function showOnce(account, notification) {
  const { id, title, body, target } = notification;
  const { notifications } = account.adapters;
  const { handledIds, markHandled, unmarkHandled } = account.notificationStore.getState();
  if (account.isStopped || handledIds.includes(id)) return;

  // Marked before the first await, since the socket and a fetch can deliver the same notification together.
  markHandled(id);
  const isThreadOpen = target.screen === 'conversation' && target.id === account.openConversationId;
  if (isThreadOpen && isAppInForeground()) return;
  try {
    if ((await notifications.getPermission()) !== 'granted' || account.isStopped) return;
    await notifications.show({ tag: buildTag(notification), title, body, data: { userId: account.userId, target } });
  } catch (error) {
    unmarkHandled(id);
    throw error;
  }
}

/** Shows each of `notifications` once and acknowledges them. After a failure the server lists them again. */
export async function deliverNotifications(account, notifications) {
  for (const notification of notifications) await showOnce(account, notification);
  if (notifications.length === 0 || account.isStopped) return;
  await account.services.notifications.acknowledgeNotifications(notifications.map(({ id }) => id));
}

/** Delivers the notifications that arrived while the socket was closed. */
export async function deliverMissedNotifications(account) {
  if (!account.userId) return;
  const { notifications } = await account.services.notifications.listNotifications();
  await deliverNotifications(account, notifications);
}

/** Dismisses and suppresses the notifications of a thread that is on screen, until the returned function is called. */
export function suppressThreadNotifications(account, conversationId) {
  account.openConversationId = conversationId;
  account.adapters.notifications.dismiss(conversationId).catch((error) => console.warn('dismiss failed', error));
  return () => {
    if (account.openConversationId === conversationId) account.openConversationId = null;
  };
}
