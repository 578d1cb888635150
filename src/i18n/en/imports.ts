import type { ImportsError } from '../../domain/imports/errors';
import type { imports as romanian } from '../ro/imports';
import type { Translation } from '../Translation';

export const imports: Translation<typeof romanian> = {};

export const importsErrors: Record<ImportsError, string> = {};
