import type { Screens } from '../../navigation/types';

export type NotificationsRoutes = {};

export const notificationsScreens: Screens<NotificationsRoutes> = {};
