import type { ExportsError } from '../../domain/exports/errors';
import type { exports as romanian } from '../ro/exports';
import type { Translation } from '../Translation';

export const exports: Translation<typeof romanian> = {};

export const exportsErrors: Record<ExportsError, string> = {};
