import NotificationPermissionNotice from '../../components/account/NotificationPermissionNotice';
import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useOpenTab from '../../hooks/useOpenTab';
import LeadCard from './LeadCard';
import ListingFilter from './ListingFilter';
import useLeads from './useLeads';

/** Takes `{ listingId }` to show the leads of one listing. */
const LeadsScreen = ({ navigation, route }) => {
  const listingId = route.params?.listingId;
  const { query, leads, listings } = useLeads(listingId);
  const { canRequest } = useNotificationPermission();
  const openTab = useOpenTab();
  const selectListing = (id) => navigation.setParams({ listingId: id });
  const hasOtherLeads = listingId !== undefined && listings.items.length > 0;

  return (
    <Screen hasDarkTop>
      <TabHeader title="Leads" />
      {listings.items.length > 0 && (
        <ListingFilter listings={listings} listingId={listingId} onSelect={selectListing} />
      )}
      <QueryList
        key={listingId}
        query={query}
        items={leads}
        subject="your leads"
        skeletonLayout="text"
        keyExtractor={(lead) => lead.conversationId}
        renderItem={({ item }) => <LeadCard lead={item} />}
        ListHeaderComponent={
          canRequest && leads.length > 0 ? (
            <NotificationPermissionNotice promptMessage="Get notified of new leads" />
          ) : null
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={hasOtherLeads ? 'No leads for this listing yet' : 'No leads yet'}
            message="Each renter who messages you about a listing appears here."
            actionTitle={hasOtherLeads ? 'Show all leads' : 'View my listings'}
            onAction={() => (hasOtherLeads ? selectListing(undefined) : openTab('MyListings'))}
          />
        }
      />
    </Screen>
  );
};

export default LeadsScreen;
