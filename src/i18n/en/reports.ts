import type { ReportsError } from '../../domain/reports/errors';
import type { reports as romanian } from '../ro/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof romanian> = {};

export const reportsErrors: Record<ReportsError, string> = {};
