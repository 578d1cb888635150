import type { StatementsError } from '../../domain/statements/errors';

export const statements = {};

export const statementsErrors: Record<StatementsError, string> = {};
