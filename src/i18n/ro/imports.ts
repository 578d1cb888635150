import type { ImportsError } from '../../domain/imports/errors';

export const imports = {};

export const importsErrors: Record<ImportsError, string> = {};
