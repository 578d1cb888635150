import type { Screens } from '../../navigation/types';

export type ExportsRoutes = {};

export const exportsScreens: Screens<ExportsRoutes> = {};
