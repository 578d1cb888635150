import type { NotificationsError } from '../../domain/notifications/errors';
import type { notifications as romanian } from '../ro/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof romanian> = {};

export const notificationsErrors: Record<NotificationsError, string> = {};
