import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme';
import { useIsOnline } from './useRuntime';

/** The `refreshControl` element of a list or ScrollView. It spins until `refetch()` resolves, but never offline. */
export default function useRefreshControl(refetch) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.action]}
      tintColor={colors.action}
    />
  );
}
