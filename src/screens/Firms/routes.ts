import type { Screens } from '../../navigation/types';

export type FirmsRoutes = {};

export const firmsScreens: Screens<FirmsRoutes> = {};
