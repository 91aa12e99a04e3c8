import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import useConversations from '../../hooks/useConversations';
import useListing from '../../hooks/useListing';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import { useAccount } from '../../hooks/useRuntime';
import { buildConversationKey } from '../../runtime/messaging/inboxCache';
import { applyQueuedChanges, buildNewConversation, getThreadKey, isConversationWrite } from './queuedChanges';

/** Resolves to null when the user has no conversation about `listingId`. */
async function fetchConversation({ services, userId }, { conversationId, listingId }) {
  if (conversationId) return services.conversations.getConversation(conversationId);
  const { conversations } = await services.conversations.listConversations({ listingId });
  return conversations.find(({ renterId }) => renterId === userId) ?? null;
}

/** The conversation that a first message about `listingId` would create, from the listing or from a queued message. */
function useNewConversation(listingId, writes, enabled) {
  const { userId } = useAccount();
  const query = useListing(listingId, { enabled });
  const listing = query.data;
  const isRemoved = query.error?.status === 404;
  const queuedPayload = writes.find(({ payload }) => payload.listing?.id === listingId)?.payload;

  const conversation = useMemo(() => {
    const source = listing ? { listing, ownerName: listing.ownerName } : queuedPayload;
    if (!source) return undefined;
    const newConversation = buildNewConversation(userId, source);
    if (source.listing.ownerId === userId) return { ...newConversation, state: 'own_listing' };
    return isRemoved
      ? { ...newConversation, state: 'listing_unavailable', isListingAvailable: false }
      : newConversation;
  }, [isRemoved, listing, queuedPayload, userId]);
  return { query, conversation };
}

/**
 * The conversation of a Thread route, with its queued changes. While it is undefined, `query` says why.
 * `isResolving` is true while an existing thread about the listing may yet be found.
 */
export default function useConversation({ conversationId, listingId = null }) {
  const account = useAccount();
  const { userId } = account;
  const writes = useQueuedWrites(isConversationWrite);
  const inbox = useConversations({ refetchOnMount: false });
  // The inbox holds the stored copy, so this one is dropped with the screen.
  const query = useQuery({
    queryKey: account.buildQueryKey(...buildConversationKey(conversationId ?? listingId)),
    queryFn: () => fetchConversation(account, { conversationId, listingId }),
    enabled: userId !== null,
    gcTime: 0,
  });

  const existingConversation =
    query.data ??
    inbox.items.find((item) =>
      conversationId ? item.id === conversationId : getThreadKey(item, userId) === listingId,
    );
  const isNew = listingId !== null && !existingConversation;
  const newThread = useNewConversation(listingId, writes, isNew);
  const conversation = existingConversation ?? newThread.conversation;
  const isInboxComplete = inbox.query.data !== undefined && !inbox.query.hasNextPage;

  return {
    query: isNew ? newThread.query : query,
    conversation: useMemo(
      () => conversation && applyQueuedChanges(conversation, writes, userId),
      [conversation, writes, userId],
    ),
    isResolving: isNew && query.isLoading && !isInboxComplete,
  };
}
