import type { Screens } from '../../navigation/types';
import { ReceiptsReportScreen } from './ReceiptsReportScreen';

export type ReceiptsRoutes = {
  ReceiptsReport: undefined;
};

export const receiptsScreens: Screens<ReceiptsRoutes> = {
  ReceiptsReport: () => ReceiptsReportScreen,
};
