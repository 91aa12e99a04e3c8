import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'updates';
const HAS_PROMPTED_KEY = 'notifications/hasPrompted';

// Without a handler, a notification does not appear while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. Creating it again changes nothing. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages and alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to 'granted', 'denied' or 'undetermined'. */
async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 gives the same answer before the first prompt and after one refusal.
  return canAskAgain && !(await AsyncStorage.getItem(HAS_PROMPTED_KEY)) ? 'undetermined' : 'denied';
}

/** Local notifications only: a push token would need Firebase or Expo's service. */
export default {
  getPermission,
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    return getPermission();
  },
  /** Replaces any notification with the same `tag`. */
  async show({ tag, title, body, data }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismiss: (tag) => Notifications.dismissNotificationAsync(tag),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  /** Calls `listener` with the `data` of each tapped notification, and of the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      // Otherwise the next subscription would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
