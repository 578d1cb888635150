import type { Screens } from '../../navigation/types';

export type RegisterRoutes = {};

export const registerScreens: Screens<RegisterRoutes> = {};
