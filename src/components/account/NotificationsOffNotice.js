import { useRuntime } from '../../hooks/useRuntime';
import Notice from '../common/Notice';

const NotificationsOffNotice = ({ style }) => {
  const { linking } = useRuntime().adapters;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications off in settings"
      actionTitle="Open settings"
      onAction={() => linking.openSettings()}
      style={style}
    />
  );
};

export default NotificationsOffNotice;
