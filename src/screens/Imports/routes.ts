import type { Screens } from '../../navigation/types';

export type ImportsRoutes = {};

export const importsScreens: Screens<ImportsRoutes> = {};
