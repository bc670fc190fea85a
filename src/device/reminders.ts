import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionState, type PermissionState } from '@/device/permission';
import type { Unsubscribe } from '@/device/subscription';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  date: Date;
  toolId: string;
}

/** Local notifications. iOS keeps only the 64 that are due first. */
export interface Reminders {
  /** Android reports `denied`, not `undetermined`, before the first request. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces a scheduled reminder that has the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  listReminderIds(): Promise<string[]>;
  cancelReminder(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (toolId: string) => void): Unsubscribe;
}

const CHANNEL_ID = 'reminders';

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Due-back reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<PermissionState> {
  await createAndroidChannel();
  return getPermissionState(await Notifications.requestPermissionsAsync());
}

async function scheduleReminder({ id, title, body, date, toolId }: Reminder): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { toolId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function listReminderIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function subscribeToTaps(listener: (toolId: string) => void): Unsubscribe {
  function reportTap(response: Notifications.NotificationResponse | null): void {
    const toolId = response?.notification.request.content.data?.toolId;
    if (typeof toolId !== 'string') return;
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    listener(toolId);
  }

  reportTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionState),
    requestPermission,
    scheduleReminder,
    listReminderIds,
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
