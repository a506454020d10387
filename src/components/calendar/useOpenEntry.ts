import { useNavigation } from '@react-navigation/native';

import { type CalendarEntry, getEventParams } from '@/lib/calendar/entries';

/** Returns the press handler of `entry`. A holiday has none. */
export function useOpenEntry(entry: CalendarEntry): (() => void) | undefined {
  const navigation = useNavigation();
  switch (entry.kind) {
    case 'event':
      return () => navigation.navigate('EventDetail', getEventParams(entry.event));
    case 'task':
      return () => navigation.navigate('TaskDetail', { taskId: entry.task.id });
    case 'holiday':
      return undefined;
  }
}
