import useNotificationPermission from '../../hooks/useNotificationPermission';
import Notice from '../common/Notice';

/** Offers the system's permission prompt. Render it only while useNotificationPermission's `canRequest` is true. */
const NotificationsPrompt = ({ message }) => {
  const { requestPermission } = useNotificationPermission();
  return <Notice icon="notifications-outline" message={message} actionTitle="Turn on" onAction={requestPermission} />;
};

export default NotificationsPrompt;
