import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import useNotificationTaps from '../hooks/useNotificationTaps';
import { TAB_ROUTE_BY_MODE } from '../hooks/useOpenTab';
import useOfflineCopies from '../hooks/useOfflineCopies';
import useReducedMotion from '../hooks/useReducedMotion';
import { useRuntime } from '../hooks/useRuntime';
import useSessionLifecycle from '../hooks/useSessionLifecycle';
import CompareScreen from '../screens/compare/CompareScreen';
import ListingEditorScreen from '../screens/editor/ListingEditorScreen';
import ListingPublishedScreen from '../screens/editor/ListingPublishedScreen';
import FiltersScreen from '../screens/filters/FiltersScreen';
import ThreadScreen from '../screens/inbox/ThreadScreen';
import ListingDetailScreen from '../screens/listing/ListingDetailScreen';
import PhotoViewerScreen from '../screens/listing/PhotoViewerScreen';
import PlaceSearchScreen from '../screens/map/PlaceSearchScreen';
import ListingStatsScreen from '../screens/owner/ListingStatsScreen';
import AboutScreen from '../screens/profile/AboutScreen';
import DeleteAccountScreen from '../screens/profile/DeleteAccountScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import NotificationSettingsScreen from '../screens/profile/NotificationSettingsScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import { colors } from '../theme';
import { OwnerTabs, RenterTabs } from './Tabs';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.background },
};

/** Runs the hooks that belong to no screen. Some navigate, so it mounts once the navigator is ready. */
const RootEffects = () => {
  useSessionLifecycle();
  useNotificationTaps();
  useOfflineCopies();
  return null;
};

// From a screen above the tabs, open one that has `getId` with `{ pop: true }`. Otherwise navigate() moves an earlier
// instance to the top, and a reordered native stack stops taking touches in react-native-screens.
const RootNavigator = () => {
  const { stores } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const buildOptions = (animation) => ({ headerShown: false, animation: isMotionReduced ? 'none' : animation });

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={TAB_ROUTE_BY_MODE[stores.session.getState().mode]}
        screenOptions={buildOptions('default')}
      >
        <Stack.Group screenOptions={buildOptions('fade')}>
          <Stack.Screen name="RenterTabs" component={RenterTabs} />
          <Stack.Screen name="OwnerTabs" component={OwnerTabs} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="ListingPublished" component={ListingPublishedScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={buildOptions('slide_from_bottom')}>
          <Stack.Screen name="Filters" component={FiltersScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="ListingEditor" component={ListingEditorScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="ListingDetail" component={ListingDetailScreen} getId={({ params }) => params.listingId} />
        <Stack.Screen name="ListingStats" component={ListingStatsScreen} />
        <Stack.Screen
          name="Thread"
          component={ThreadScreen}
          getId={({ params }) => params.listingId ?? params.conversationId}
        />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      {isReady && <RootEffects />}
    </NavigationContainer>
  );
};

export default RootNavigator;
