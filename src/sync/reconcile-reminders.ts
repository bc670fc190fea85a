import type { Tool } from '@/api/generated';
import { REMINDER_PROMPT_KEY } from '@/db/storage-keys';
import type { Services } from '@/device/services';
import { planReminders } from '@/lib/reminder-plan';

type ReminderServices = Pick<Services, 'reminders' | 'storage'>;

/** Prompts once per installation. Android's permission state does not say whether it has. */
async function obtainPermission({ reminders, storage }: ReminderServices): Promise<boolean> {
  if ((await reminders.getPermission()) === 'granted') return true;
  if ((await storage.getItem(REMINDER_PROMPT_KEY)) !== null) return false;
  const permission = await reminders.requestPermission();
  await storage.setItem(REMINDER_PROMPT_KEY, 'shown');
  return permission === 'granted';
}

/** Makes the phone's scheduled reminders equal to the plan for `heldTools`. */
export async function reconcileReminders(
  services: ReminderServices,
  heldTools: readonly Tool[],
): Promise<void> {
  const { reminders } = services;
  const hasReminders = planReminders(heldTools, Date.now()).length > 0;
  const canSchedule = hasReminders && (await obtainPermission(services));
  // Planned again, because the prompt can stay open for any length of time.
  const plan = canSchedule ? planReminders(heldTools, Date.now()) : [];

  const scheduledIds = await reminders.listReminderIds();
  const obsoleteIds = scheduledIds.filter((id) => !plan.some((reminder) => reminder.id === id));
  const newReminders = plan.filter(({ id }) => !scheduledIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => reminders.cancelReminder(id)));
  await Promise.all(newReminders.map((reminder) => reminders.scheduleReminder(reminder)));
}
