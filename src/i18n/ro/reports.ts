import type { ReportsError } from '../../domain/reports/errors';

export const reports = {};

export const reportsErrors: Record<ReportsError, string> = {};
