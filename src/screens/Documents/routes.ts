import type { Screens } from '../../navigation/types';

export type DocumentsRoutes = {};

export const documentsScreens: Screens<DocumentsRoutes> = {};
