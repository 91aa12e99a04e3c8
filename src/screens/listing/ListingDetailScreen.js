import { useEffect } from 'react';

import EmptyState from '../../components/common/EmptyState';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import useListing from '../../hooks/useListing';
import { useRuntime } from '../../hooks/useRuntime';
import ListingDetails from './ListingDetails';
import useRecordEvent from './useRecordEvent';

const ListingDetailScreen = ({ navigation, route }) => {
  const { listingId } = route.params;
  const historyStore = useRuntime().stores.history;
  const recordEvent = useRecordEvent(listingId);
  const query = useListing(listingId);
  const isGone = query.error?.status === 404;
  const isShown = query.data !== undefined && !isGone;

  useEffect(() => {
    if (!isShown) return;
    recordEvent('view');
    historyStore.getState().markListingViewed(listingId);
  }, [isShown, recordEvent, historyStore, listingId]);

  if (isShown) return <ListingDetails listing={query.data} />;
  return (
    <Screen>
      <ScreenHeader title="Listing" />
      {isGone ? (
        <EmptyState
          icon="home-outline"
          title="No longer available"
          message="This home has been let, or its owner has taken it down."
          actionTitle="Keep looking"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryFallback query={query} subject="this home" skeletonLayout="photo" />
      )}
    </Screen>
  );
};

export default ListingDetailScreen;
