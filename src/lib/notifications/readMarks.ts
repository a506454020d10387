type ReadableNotification = { id: string; read: boolean; createdAt: string };

/** A read mark that the server may not have applied yet: one notification, or all up to an instant. */
export type ReadMark = { id: string } | { until: string };

function isCoveredBy(notification: ReadableNotification, mark: ReadMark): boolean {
  return 'id' in mark ? mark.id === notification.id : Date.parse(notification.createdAt) <= Date.parse(mark.until);
}

export function applyReadMarks<Item extends ReadableNotification>(notifications: Item[], marks: ReadMark[]): Item[] {
  return notifications.map((notification) =>
    !notification.read && marks.some((mark) => isCoveredBy(notification, mark))
      ? { ...notification, read: true }
      : notification,
  );
}

/** Estimates the unread count that the server will report once it has applied `marks`. */
export function subtractReadMarks(unreadCount: number, marks: ReadMark[]): number {
  return marks.some((mark) => 'until' in mark) ? 0 : Math.max(0, unreadCount - marks.length);
}
