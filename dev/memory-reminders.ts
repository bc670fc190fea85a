import type { Reminder, Reminders } from '@/device/reminders';

interface MemoryReminders extends Reminders {
  scheduled: Map<string, Reminder>;
}

/** Records reminders and never delivers them. */
export function createMemoryReminders(): MemoryReminders {
  const scheduled = new Map<string, Reminder>();
  return {
    scheduled,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    scheduleReminder: async (reminder) => void scheduled.set(reminder.id, reminder),
    listReminderIds: async () => [...scheduled.keys()],
    cancelReminder: async (id) => void scheduled.delete(id),
    subscribeToTaps: () => () => undefined,
  };
}
