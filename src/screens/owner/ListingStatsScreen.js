import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import QueryFallback from '../../components/common/QueryFallback';
import RefreshErrorNotice from '../../components/common/RefreshErrorNotice';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import ListingOverview from '../../components/listings/ListingOverview';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import useOpenTab from '../../hooks/useOpenTab';
import useOwnedListing from '../../hooks/useOwnedListing';
import useRefreshControl from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import ChartCard from './ChartCard';
import { COUNTERS } from './counters';
import CounterTiles from './CounterTiles';
import { describeStatus } from './listingStatus';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: Infinity, label: 'All time' },
];

const getTotals = (stats, dayCount) => stats[`last${dayCount}Days`] ?? stats;

const ListingStatsScreen = ({ navigation, route }) => {
  const { listingId } = route.params;
  const openTab = useOpenTab();
  const { listing } = useOwnedListing(listingId);
  const query = useAccountQuery(['listingStats', listingId], (services) => services.listings.getStats(listingId));
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  const [counter, setCounter] = useState(COUNTERS[0]);
  const refreshControl = useRefreshControl(query.refetch);
  const stats = query.data;

  return (
    <Screen>
      <ScreenHeader title="Statistics" />
      {stats ? (
        <ScrollContent reachesBottom refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <RefreshErrorNotice query={query} subject="the statistics" />
          <Card isFlush>
            {listing && (
              <>
                <Touchable
                  label="View listing"
                  onPress={() => navigation.navigate('ListingDetail', { listingId }, { pop: true })}
                >
                  <ListingOverview listing={listing}>
                    <Badge {...describeStatus(listing)} style={styles.badge} />
                  </ListingOverview>
                </Touchable>
                <Divider />
              </>
            )}
            <ListRow
              icon="people-outline"
              title={stats.leads > 0 ? `See ${formatCount(stats.leads, 'lead')}` : 'See leads'}
              label="See leads"
              onPress={() => openTab('Leads', { listingId })}
            />
          </Card>
          <ChipGroup options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
          <CounterTiles counters={getTotals(stats, dayCount)} selectedCounter={counter} onSelect={setCounter} />
          <ChartCard daily={stats.daily} counter={counter} dayCount={dayCount} />
          <Text variant="caption">
            A view counts once a day for each person. A contact is a tap on Call, Message or Navigate. A lead is a
            renter who has messaged you. Your own visits are not counted.
          </Text>
        </ScrollContent>
      ) : (
        <QueryFallback query={query} subject="the statistics" skeletonLayout="text" />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  badge: { marginTop: spacing.xs },
});

export default ListingStatsScreen;
