import type { HrError } from '../../domain/hr/errors';
import type { hr as romanian } from '../ro/hr';
import type { Translation } from '../Translation';

export const hr: Translation<typeof romanian> = {};

export const hrErrors: Record<HrError, string> = {};
