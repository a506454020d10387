export type HomeParams = { NotificationSettings: undefined };
