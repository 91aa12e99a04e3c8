import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmSheet from '../../components/common/ConfirmSheet';
import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import Text from '../../components/common/Text';
import NotificationPermissionNotice from '../../components/account/NotificationPermissionNotice';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { useAccount, useDeviceStore } from '../../hooks/useRuntime';
import useSavedSearches from '../../hooks/useSavedSearches';
import SavedSearchCard from './SavedSearchCard';

const MAX_SEARCH_COUNT = 20;

const SavedSearchList = () => {
  const navigation = useNavigation();
  const { writeQueue } = useAccount();
  const showSearch = useDeviceStore('map', (state) => state.showSearch);
  const { query, searches } = useSavedSearches();
  const { isDenied, canRequest, requestPermission } = useNotificationPermission();
  const [searchToDelete, setSearchToDelete] = useState(null);
  useRefreshOnFocus('savedSearches');

  const handleOpen = (search) => {
    showSearch(search);
    navigation.navigate('Map');
  };

  const handleAlertsChange = (search, alertsOn) => {
    writeQueue.enqueue('setSearchAlerts', { searchId: search.id, alertsOn });
    if (alertsOn) requestPermission();
  };

  const handleDelete = () => {
    writeQueue.enqueue('deleteSearch', { searchId: searchToDelete.id });
    setSearchToDelete(null);
  };

  // Alerts that were turned on from another phone have never asked this one for the permission.
  const hasPermissionNotice = isDenied ? searches.length > 0 : canRequest && searches.some((search) => search.alertsOn);

  return (
    <>
      <QueryList
        query={query}
        items={searches}
        subject="your searches"
        skeletonLayout="text"
        ListHeaderComponent={
          hasPermissionNotice ? <NotificationPermissionNotice promptMessage="Get your alerts on this phone" /> : null
        }
        ListFooterComponent={
          searches.length > 0 ? (
            <Text variant="caption" align="center">
              {searches.length} of {MAX_SEARCH_COUNT} searches saved
            </Text>
          ) : null
        }
        renderItem={({ item }) => (
          <SavedSearchCard
            search={item}
            isPermissionDenied={isDenied}
            onOpen={() => handleOpen(item)}
            onAlertsChange={(alertsOn) => handleAlertsChange(item, alertsOn)}
            onDelete={() => setSearchToDelete(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No saved searches yet"
            message="Tap “Save this search” on the map, and we'll tell you when a new home matches."
            actionTitle="Explore the map"
            onAction={() => navigation.navigate('Map')}
          />
        }
      />
      {searchToDelete && (
        <ConfirmSheet
          title="Delete this search?"
          message={`You will get no more alerts for “${searchToDelete.name}”.`}
          confirmTitle="Delete search"
          onConfirm={handleDelete}
          onCancel={() => setSearchToDelete(null)}
        />
      )}
    </>
  );
};

export default SavedSearchList;
