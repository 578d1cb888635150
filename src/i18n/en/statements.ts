import type { StatementsError } from '../../domain/statements/errors';
import type { statements as romanian } from '../ro/statements';
import type { Translation } from '../Translation';

export const statements: Translation<typeof romanian> = {};

export const statementsErrors: Record<StatementsError, string> = {};
