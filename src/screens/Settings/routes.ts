import type { Screens } from '../../navigation/types';

export type SettingsRoutes = {};

export const settingsScreens: Screens<SettingsRoutes> = {};
