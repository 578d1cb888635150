import type { Screens } from '../../navigation/types';
import { NewPostScreen } from './NewPostScreen';
import { PostScreen } from './PostScreen';

export type FeedRoutes = {
  NewPost: undefined;
  Post: { id: string };
};

export const feedScreens: Screens<FeedRoutes> = {
  NewPost: () => NewPostScreen,
  Post: () => PostScreen,
};
