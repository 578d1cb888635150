import type { Metric } from '../../domain/reports/metrics';
import type { Period } from '../../domain/reports/periods';
import type { Screens } from '../../navigation/types';
import { MetricScreen } from './MetricScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsRoutes = {
  Reports: undefined;
  Metric: { metric: Metric; period: Period };
};

export const reportsScreens: Screens<ReportsRoutes> = {
  Reports: () => ReportsScreen,
  Metric: () => MetricScreen,
};
