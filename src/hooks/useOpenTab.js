import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

export const TAB_ROUTE_BY_MODE = { renter: 'RenterTabs', owner: 'OwnerTabs' };
const MODE_BY_TAB = { Map: 'renter', Saved: 'renter', MyListings: 'owner', Leads: 'owner' };

/**
 * Returns `openTab(tabName, params, { screenAbove })`, which closes the screens above the tabs, switches mode if the
 * tab belongs to the other one, and then opens the screen named `screenAbove`, if any.
 */
export default function useOpenTab() {
  const navigation = useNavigation();
  const sessionStore = useRuntime().stores.session;

  return useCallback(
    (tabName, params, { screenAbove } = {}) => {
      const currentMode = sessionStore.getState().mode;
      const mode = MODE_BY_TAB[tabName] ?? currentMode;
      const route = { name: TAB_ROUTE_BY_MODE[mode], params: { screen: tabName, params } };
      if (mode === currentMode) {
        navigation.dispatch(StackActions.popTo(route.name, route.params));
        if (screenAbove) navigation.navigate(screenAbove);
      } else {
        sessionStore.setState({ mode });
        navigation.dispatch(CommonActions.reset({ routes: screenAbove ? [route, { name: screenAbove }] : [route] }));
      }
    },
    [navigation, sessionStore],
  );
}
