import { StyleSheet, View } from 'react-native';

import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import useBadges from '../hooks/useBadges';
import { borders, colors, sizes, spacing } from '../theme';

const TABS = {
  Map: { title: 'Map', icon: 'map' },
  Saved: { title: 'Saved', icon: 'heart' },
  MyListings: { title: 'My Listings', icon: 'home' },
  Leads: { title: 'Leads', icon: 'people', badgeField: 'newLeadCount', badgeNoun: 'new' },
  Inbox: { title: 'Inbox', icon: 'chatbubbles', badgeField: 'unreadMessageCount', badgeNoun: 'unread' },
  Profile: { title: 'Profile', icon: 'person' },
};

const TabBar = ({ state, navigation, insets }) => {
  const badges = useBadges();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon, badgeField, badgeNoun } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? colors.action : colors.secondary;
        const badgeCount = badges[badgeField] ?? 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badgeCount > 0 ? `${title}, ${badgeCount} ${badgeNoun}` : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size="large" color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </Text>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: borders.thin,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: spacing.xxs, height: sizes.tabBar, justifyContent: 'center' },
  badge: { left: sizes.tabBadgeLeft, position: 'absolute', top: spacing.xxs },
});

export default TabBar;
