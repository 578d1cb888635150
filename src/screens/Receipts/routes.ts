import type { Screens } from '../../navigation/types';

export type ReceiptsRoutes = {};

export const receiptsScreens: Screens<ReceiptsRoutes> = {};
