import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from './useRuntime';

/** Refetches the account's queries under `queryName` when the screen returns to view. Tabs stay mounted. */
export default function useRefreshOnFocus(queryName) {
  const { queryClient, buildQueryKey } = useAccount();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: buildQueryKey(queryName) }, { cancelRefetch: false });
    }, [queryClient, buildQueryKey, queryName]),
  );
}
