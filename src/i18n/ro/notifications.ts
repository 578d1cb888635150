import type { NotificationsError } from '../../domain/notifications/errors';

export const notifications = {};

export const notificationsErrors: Record<NotificationsError, string> = {};
