import type { Screens } from '../../navigation/types';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const notificationsScreens: Screens<NotificationsRoutes> = {
  Notifications: () => NotificationsScreen,
};
