import type { Screens } from '../../navigation/types';

export type EfacturaRoutes = {};

export const efacturaScreens: Screens<EfacturaRoutes> = {};
