import type { Screens } from '../../navigation/types';

export type FeedRoutes = {};

export const feedScreens: Screens<FeedRoutes> = {};
