import EmptyState from '../../components/common/EmptyState';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Thread from './Thread';
import useConversation from './useConversation';

/** Takes `{ conversationId }`, or `{ listingId }` for the renter's thread about a listing, which may be new. */
const ThreadScreen = ({ navigation, route }) => {
  const { query, conversation, isResolving } = useConversation(route.params);
  if (conversation) return <Thread conversation={conversation} isResolving={isResolving} />;

  return (
    <Screen>
      <ScreenHeader title="Messages" />
      {query.error?.status === 404 ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="No longer available"
          message={route.params.listingId ? 'This home has been taken off Thikana.' : query.error.message}
          actionTitle="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryFallback query={query} subject="this conversation" skeletonLayout="text" />
      )}
    </Screen>
  );
};

export default ThreadScreen;
