import type { ExportsError } from '../../domain/exports/errors';

export const exports = {};

export const exportsErrors: Record<ExportsError, string> = {};
