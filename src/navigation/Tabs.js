import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import InboxScreen from '../screens/inbox/InboxScreen';
import LeadsScreen from '../screens/leads/LeadsScreen';
import MapScreen from '../screens/map/MapScreen';
import MyListingsScreen from '../screens/owner/MyListingsScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import SavedScreen from '../screens/saved/SavedScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const NAVIGATOR_PROPS = { screenOptions: { headerShown: false }, tabBar: (props) => <TabBar {...props} /> };

export const RenterTabs = () => (
  <Tab.Navigator {...NAVIGATOR_PROPS}>
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Saved" component={SavedScreen} />
    <Tab.Screen name="Inbox" component={InboxScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Navigator>
);

export const OwnerTabs = () => (
  <Tab.Navigator {...NAVIGATOR_PROPS}>
    <Tab.Screen name="MyListings" component={MyListingsScreen} />
    <Tab.Screen name="Leads" component={LeadsScreen} />
    <Tab.Screen name="Inbox" component={InboxScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Navigator>
);
