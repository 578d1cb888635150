import type { Screens } from '../../navigation/types';

export type HrRoutes = {};

export const hrScreens: Screens<HrRoutes> = {};
