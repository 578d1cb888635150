export type ReportsError = 'noMetric';
