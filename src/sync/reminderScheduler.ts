import { i18n } from '@/i18n';
import type { Reminder, ReminderAdapter } from '@/platform/reminders';

/** Returns a function that replaces the scheduled reminders of `feature`, unless they are already the same. */
export function createReminderScheduler(
  adapter: ReminderAdapter,
  feature: 'reports' | 'calendar',
): (reminders: Reminder[]) => Promise<void> {
  let scheduledJson: string | undefined;
  return async (reminders) => {
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    await adapter.replaceReminders({ id: feature, name: i18n.t(`${feature}:reminder.channel`) }, reminders);
  };
}
