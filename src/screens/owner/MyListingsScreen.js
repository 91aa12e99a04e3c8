import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import SegmentTabs from '../../components/common/SegmentTabs';
import TabHeader from '../../components/common/TabHeader';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { OWNED_STATUSES } from '../../runtime/ownedListingsCache';
import OwnedListingCard from './OwnedListingCard';
import useMyListings from './useMyListings';

const TAB_TITLES = { active: 'Active', paused: 'Paused', draft: 'Draft', expired: 'Expired' };
const EMPTY_STATES = {
  active: {
    icon: 'home-outline',
    title: 'No active listings',
    message: 'Post a flat, house or PG in about three minutes. Renters contact you directly.',
  },
  paused: {
    icon: 'pause-outline',
    title: 'No paused listings',
    message: 'Pause a listing to take it off the map for a while. Its days left are kept.',
  },
  draft: {
    icon: 'document-text-outline',
    title: 'No drafts',
    message: 'A listing that you start and do not publish waits for you here.',
  },
  expired: {
    icon: 'hourglass-outline',
    title: 'No expired listings',
    message: 'After 30 days a listing moves here, and one tap renews it.',
  },
};

const renderEntry = ({ item }) => <OwnedListingCard {...item} />;

const MyListingsScreen = ({ navigation, route }) => {
  const status = route.params?.status ?? 'active';
  const tabs = useMyListings();
  const isNarrow = useIsNarrowWindow();
  const handleCreate = () => navigation.navigate('ListingEditor');

  const tabOptions = OWNED_STATUSES.map((value) => ({
    value,
    label: tabs[value].count > 0 ? `${TAB_TITLES[value]} ${tabs[value].count}` : TAB_TITLES[value],
  }));

  return (
    <Screen hasDarkTop>
      <TabHeader
        title="My Listings"
        action={
          <Button
            title="New listing"
            icon={isNarrow ? undefined : 'add'}
            variant="accent"
            isPill
            onPress={handleCreate}
          />
        }
      />
      <SegmentTabs options={tabOptions} value={status} onChange={(value) => navigation.setParams({ status: value })} />
      <QueryList
        key={status}
        query={tabs[status].query}
        items={tabs[status].entries}
        subject="your listings"
        renderItem={renderEntry}
        emptyState={<EmptyState {...EMPTY_STATES[status]} actionTitle="Post your property" onAction={handleCreate} />}
      />
    </Screen>
  );
};

export default MyListingsScreen;
