import { useAccountQuery } from './useAccountQuery';

const NO_BADGES = { unreadMessageCount: 0, newLeadCount: 0 };

export default function useBadges() {
  return useAccountQuery(['badges'], (services) => services.conversations.getBadges()).data ?? NO_BADGES;
}
