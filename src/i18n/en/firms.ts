import type { FirmsError } from '../../domain/firms/errors';
import type { firms as romanian } from '../ro/firms';
import type { Translation } from '../Translation';

export const firms: Translation<typeof romanian> = {};

export const firmsErrors: Record<FirmsError, string> = {};
