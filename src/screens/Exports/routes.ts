import type { Screens } from '../../navigation/types';
import { ExportScreen } from './ExportScreen';

export type ExportsRoutes = {
  Export: undefined;
};

export const exportsScreens: Screens<ExportsRoutes> = {
  Export: () => ExportScreen,
};
