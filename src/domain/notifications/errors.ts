export type NotificationsError = never;
