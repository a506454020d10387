import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationTrayAdapter } from './notificationTray';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const source = { sourceType: 'report', sourceId: 'report-1' };

test('a message is shown at once, on Android through its channel', async () => {
  await createNotificationTrayAdapter().showMessage({ id: 'notification-1', title: 'Title', body: 'Body', source });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'notification-1',
      trigger: Platform.OS === 'android' ? { channelId: 'work' } : null,
    }),
  );
});

test('the tap that launched the app is delivered and then cleared', () => {
  const response = { notification: { request: { content: { data: source } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const handleOpen = jest.fn();

  createNotificationTrayAdapter().onOpen(handleOpen);

  expect(handleOpen).toHaveBeenCalledWith(source);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
