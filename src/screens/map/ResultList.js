import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import SegmentTabs from '../../components/common/SegmentTabs';
import Skeleton from '../../components/common/Skeleton';
import Text from '../../components/common/Text';
import { useDeviceStore } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import ListingFeed from './ListingFeed';
import useListOrder from './useListOrder';

const ORDER_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'rent', label: 'Lowest rent' },
  { value: 'distance', label: 'Nearest' },
];

/** The map's result as cards. It stays mounted while closed, to keep its order and scroll position. */
const ResultList = ({ isOpen, search: { result, status, refetch }, notice, onOpenListing, onClose }) => {
  const { order, changeOrder, sortedListings } = useListOrder(result.listings);
  const scrollRef = useRef({ feedKey: null, offset: 0 });
  const cameraMoveCount = useDeviceStore('map', (state) => state.cameraMoveCount);
  const feedKey = JSON.stringify([cameraMoveCount, result.filters, order]);
  if (!isOpen) return null;

  const renderHeader = () => {
    if (notice) {
      const { title, message, ...noticeProps } = notice;
      return (
        <Notice tone={status === 'failed' ? 'danger' : 'neutral'} message={`${title}. ${message}`} {...noticeProps} />
      );
    }
    if (result.hasMore)
      return <Notice message={`Showing the newest ${result.listings.length}. Zoom in to see more.`} />;
    return <Text variant="section">{formatCount(result.listings.length, 'home')} in this area</Text>;
  };

  const renderBody = () => {
    if (sortedListings.length === 0) return notice ? <EmptyState {...notice} /> : <Skeleton layout="photo" />;
    return (
      <>
        <SegmentTabs options={ORDER_OPTIONS} value={order} onChange={changeOrder} />
        <ListingFeed
          key={feedKey}
          listings={sortedListings}
          header={renderHeader()}
          getInitialOffset={() => (scrollRef.current.feedKey === feedKey ? scrollRef.current.offset : 0)}
          onOffsetChange={(offset) => (scrollRef.current = { feedKey, offset })}
          onRefresh={refetch}
          onOpenListing={onOpenListing}
        />
      </>
    );
  };

  return (
    <View style={styles.list}>
      {renderBody()}
      <Button
        title="Map"
        label="Show map"
        icon="map"
        variant="dark"
        isPill
        isFloating
        onPress={onClose}
        style={styles.mapButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { backgroundColor: colors.background, flex: 1 },
  mapButton: { alignSelf: 'center', bottom: spacing.xl, position: 'absolute' },
});

export default ResultList;
