import NotificationPermissionNotice from '../../components/account/NotificationPermissionNotice';
import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useOpenTab from '../../hooks/useOpenTab';
import { useDeviceStore } from '../../hooks/useRuntime';
import ConversationRow from './ConversationRow';
import useInbox from './useInbox';

const EMPTY_STATE_BY_MODE = {
  renter: { message: 'Found a home you like? Tap Message to ask its owner.', actionTitle: 'Browse homes', tab: 'Map' },
  owner: {
    message: 'When a renter asks about your property, you will see it here.',
    actionTitle: 'View my listings',
    tab: 'MyListings',
  },
};

const ConversationList = () => {
  const { query, rows } = useInbox();
  const { canRequest } = useNotificationPermission();
  const openTab = useOpenTab();
  const { tab, ...emptyStateText } = EMPTY_STATE_BY_MODE[useDeviceStore('session', (state) => state.mode)];

  return (
    <QueryList
      query={query}
      items={rows}
      subject="your messages"
      keyExtractor={(row) => row.threadKey}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      ListHeaderComponent={
        canRequest && rows.length > 0 ? (
          <NotificationPermissionNotice promptMessage="Get notified of new messages" />
        ) : null
      }
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          onAction={() => openTab(tab)}
          {...emptyStateText}
        />
      }
    />
  );
};

export default ConversationList;
