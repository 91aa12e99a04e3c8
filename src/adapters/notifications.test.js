import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import notifications from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.calls[0];

test('a notification appears while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('before the first prompt, %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('one refusal counts as denied, although Android could ask again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied', canAskAgain: true });

  expect(await notifications.requestPermission()).toBe('denied');
});

test('on Android the channel exists before the prompt', async () => {
  const calls = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

  await notifications.requestPermission();

  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

test('a notification is shown at once, identified by its tag', async () => {
  await notifications.show({ tag: 'tag-1', title: 'Title', body: 'Body', data: { userId: 'user-1' } });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'tag-1',
    content: { title: 'Title', body: 'Body', data: { userId: 'user-1' }, sound: true },
    trigger: { channelId: 'updates' },
  });
});

test('the tap that launched the app is delivered and then cleared', () => {
  const listener = jest.fn();
  const data = { userId: 'user-1' };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
