import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useRuntime } from './useRuntime';

/** Keeps the stored user current, and closes a session's screens when it ends. After a 401 it opens sign-in. */
export default function useSessionLifecycle() {
  const navigation = useNavigation();
  const sessionStore = useRuntime().stores.session;
  const account = useAccount();

  useQuery({
    queryKey: account.buildQueryKey('user'),
    enabled: account.userId !== null,
    queryFn: async () => {
      const user = await account.services.accounts.getUser();
      account.setUser(user);
      return user;
    },
  });

  useEffect(() => {
    function closeSessionScreens({ isExpired }) {
      const signInRoutes = isExpired ? [{ name: 'SignIn', params: { reason: 'expired' } }] : [];
      navigation.reset({ routes: [{ name: 'RenterTabs' }, ...signInRoutes] });
    }

    // A 401 can arrive before the navigator is ready.
    if (sessionStore.getState().isExpired) closeSessionScreens(sessionStore.getState());
    return sessionStore.subscribe((state, previousState) => {
      if (previousState.user && !state.user) closeSessionScreens(state);
    });
  }, [navigation, sessionStore]);
}
