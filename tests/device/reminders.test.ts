import { Platform } from 'react-native';

import { createReminders } from '@/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'loan-1' }],
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

function createTap(data: object) {
  return { notification: { request: { content: { data } } } };
}

it('schedules a reminder for its date under its own id', async () => {
  const date = new Date('2030-07-12T15:00:00Z');
  const text = { title: 'Impact Drill', body: 'Due back now' };

  await createReminders().scheduleReminder({ id: 'loan-1', toolId: 'tool-1', date, ...text });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'loan-1',
    content: { ...text, sound: true, data: { toolId: 'tool-1' } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('lists the ids of the scheduled reminders', async () => {
  expect(await createReminders().listReminderIds()).toEqual(['loan-1']);
});

it('creates the channel for the permission prompt on Android only', async () => {
  await createReminders().requestPermission();

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it('shows a reminder while the app is open', async () => {
  createReminders();

  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the tap that launched the app and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(createTap({ toolId: 'tool-1' }));
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('tool-1');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports only the taps that name a tool', () => {
  const listener = jest.fn();
  createReminders().subscribeToTaps(listener);
  const [emitTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitTap(createTap({}));
  emitTap(createTap({ toolId: 'tool-2' }));

  expect(listener.mock.calls).toEqual([['tool-2']]);
});
