import { INBOX_KEY } from '../runtime/messaging/inboxCache';
import { useAccountPages } from './useAccountQuery';

/** The user's conversations as the server lists them, latest message first. */
export default function useConversations(options) {
  return useAccountPages(
    INBOX_KEY,
    'conversations',
    (services, cursor) => services.conversations.listConversations({ cursor }),
    options,
  );
}
