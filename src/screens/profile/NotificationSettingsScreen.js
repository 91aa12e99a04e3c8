import { Fragment } from 'react';

import NotificationPermissionNotice from '../../components/account/NotificationPermissionNotice';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SwitchRow from '../../components/common/SwitchRow';
import WaitingBadge from '../../components/common/WaitingBadge';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import { useAccount } from '../../hooks/useRuntime';
import useProfile from './useProfile';

const SETTINGS = [
  { field: 'searchAlerts', icon: 'search-outline', title: 'New homes', subtitle: 'When a home matches a saved search' },
  { field: 'messages', icon: 'chatbubble-outline', title: 'Messages', subtitle: 'When someone writes to you' },
  {
    field: 'listingExpiry',
    icon: 'time-outline',
    title: 'Expired listings',
    subtitle: 'When your listing needs renewing',
  },
  {
    field: 'messageEmails',
    icon: 'mail-outline',
    title: 'E-mail for unread messages',
    subtitle: 'When a message stays unread for 2 minutes',
    isEmail: true,
  },
];

const NotificationSettingsScreen = () => {
  const { writeQueue } = useAccount();
  const { profile, isWaiting } = useProfile();
  const { requestPermission } = useNotificationPermission();

  const handleChange = ({ field, isEmail }, isOn) => {
    writeQueue.enqueue('updateUser', { notificationSettings: { [field]: isOn } });
    if (isOn && !isEmail) requestPermission();
  };

  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <ScrollContent reachesBottom>
        <NotificationPermissionNotice />
        <Card isFlush>
          {SETTINGS.map((setting, index) => (
            <Fragment key={setting.field}>
              {index > 0 && <Divider />}
              <SwitchRow
                icon={setting.icon}
                title={setting.title}
                subtitle={setting.subtitle}
                value={Boolean(profile?.notificationSettings[setting.field])}
                onChange={(isOn) => handleChange(setting, isOn)}
              />
            </Fragment>
          ))}
        </Card>
        {isWaiting && <WaitingBadge />}
      </ScrollContent>
    </Screen>
  );
};

export default NotificationSettingsScreen;
