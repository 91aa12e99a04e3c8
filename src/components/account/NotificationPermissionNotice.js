import useNotificationPermission from '../../hooks/useNotificationPermission';
import useOpenSettings from '../../hooks/useOpenSettings';
import Notice from '../common/Notice';

/** Offers the permission prompt with `promptMessage`, or the phone's settings after a refusal. Otherwise empty. */
const NotificationPermissionNotice = ({ promptMessage = 'Get notifications on this phone' }) => {
  const { isDenied, canRequest, requestPermission } = useNotificationPermission();
  const openSettings = useOpenSettings();

  if (canRequest) {
    return (
      <Notice icon="notifications-outline" message={promptMessage} actionTitle="Turn on" onAction={requestPermission} />
    );
  }
  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications off in settings"
      actionTitle="Open settings"
      onAction={openSettings}
    />
  );
};

export default NotificationPermissionNotice;
