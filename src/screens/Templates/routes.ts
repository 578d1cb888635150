import type { Screens } from '../../navigation/types';

export type TemplatesRoutes = {};

export const templatesScreens: Screens<TemplatesRoutes> = {};
