import type { ReminderAdapter } from '@/platform/reminders';

/** A closed page cannot notify, so the schedule is only recorded, for inspection and browser tests. */
export function createBrowserReminderAdapter(): ReminderAdapter {
  return {
    async replaceReminders(group, reminders) {
      localStorage.setItem(`dev.reminders.${group.id}`, JSON.stringify(reminders));
    },
  };
}
