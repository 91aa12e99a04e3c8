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
      // A new user who closes the screen before giving a name has a session, but has not finished signing in.
      const isComplete = () => Boolean(stores.session.getState().user?.displayName);
      if (!isComplete()) {
        await new Promise((resolve) => {
          stores.session.setState({ onSignInClosed: resolve });
          navigation.navigate('SignIn', { reason });
        });
      }
      return isComplete() ? session.getAccount() : null;
    },
    [navigation, session, stores],
  );
}
