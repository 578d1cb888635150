import type { Screens } from '../../navigation/types';

export type StatementsRoutes = {};

export const statementsScreens: Screens<StatementsRoutes> = {};
