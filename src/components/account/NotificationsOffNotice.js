import useOpenSettings from '../../hooks/useOpenSettings';
import Notice from '../common/Notice';

const NotificationsOffNotice = ({ style }) => {
  const openSettings = useOpenSettings();
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications off in settings"
      actionTitle="Open settings"
      onAction={openSettings}
      style={style}
    />
  );
};

export default NotificationsOffNotice;
