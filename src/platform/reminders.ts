import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type Reminder = {
  id: string;
  title: string;
  body: string;
  firesAt: Date;
  /** The item that a tap opens. */
  source: { sourceType: string; sourceId: string };
};

/** One feature's reminders. `name` is the channel's name in Android's notification settings. */
type ReminderGroup = { id: string; name: string };

/** Local notifications that the system shows on time even when the app is closed. iOS keeps at most 64 in total. */
export interface ReminderAdapter {
  /** Makes `reminders` the only scheduled reminders of `group`. */
  replaceReminders(group: ReminderGroup, reminders: readonly Reminder[]): Promise<void>;
}

async function replaceScheduledNotifications(group: ReminderGroup, reminders: readonly Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${group.id}:`)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length === 0) return;
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(group.id, { name: group.name, importance });
  }
  for (const { id, title, body, firesAt, source } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${group.id}:${id}`,
      content: { title, body, data: source, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: group.id },
    });
  }
}

export function createReminderAdapter(): ReminderAdapter {
  let lastReplacement = Promise.resolve();
  return {
    // Replacements run in order, or an earlier one could schedule a reminder that a later one has cancelled.
    replaceReminders(group, reminders) {
      const runReplacement = (): Promise<void> => replaceScheduledNotifications(group, reminders);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },
  };
}
