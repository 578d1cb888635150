import type { Screens } from '../../navigation/types';

export type AccountRoutes = {};

export const accountScreens: Screens<AccountRoutes> = {};
