import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

const QUERY_KEY = ['notificationPermission'];

/**
 * The phone's notification permission, read again on each return from the settings app. `requestPermission` prompts
 * only while `canRequest` is true, and resolves to whether notifications are allowed.
 */
export default function useNotificationPermission() {
  const { adapters, queryClient } = useRuntime();
  const { notifications } = adapters;
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getPermission,
    networkMode: 'always',
  });

  const requestPermission = useCallback(async () => {
    try {
      const currentPermission = await notifications.getPermission();
      const answer = currentPermission === 'undetermined' ? await notifications.requestPermission() : currentPermission;
      queryClient.setQueryData(QUERY_KEY, answer);
      return answer === 'granted';
    } catch (error) {
      // The action that led to the prompt has already succeeded.
      console.warn('requestPermission failed', error);
      return false;
    }
  }, [notifications, queryClient]);

  return { isDenied: permission === 'denied', canRequest: permission === 'undetermined', requestPermission };
}
