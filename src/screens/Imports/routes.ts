import type { ListName } from '../../domain/imports/list';
import type { Screens } from '../../navigation/types';
import { ImportScreen } from './ImportScreen';

export type ImportsRoutes = { Import: { list: ListName } };

export const importsScreens: Screens<ImportsRoutes> = { Import: () => ImportScreen };
