import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Returns `requireSignIn(reason)`, which resolves to the signed-in account, after the sign-in screen if need be, or to
 * null when the user backs out. `reason` is a key of screens/signIn/signInReasons.js.
 */
export default function useRequireSignIn() {
  const { session, stores } = useRuntime();
  const navigation = useNavigation();

  return useCallback(
    async (reason) => {
      if (!session.getAccount().userId) {
        await new Promise((resolve) => {
          stores.session.setState({ onSignInClosed: resolve });
          navigation.navigate('SignIn', { reason });
        });
      }
      const account = session.getAccount();
      return account.userId ? account : null;
    },
    [navigation, session, stores],
  );
}
