import type { AccountError } from '../../domain/account/errors';

export const account = {};

export const accountErrors: Record<AccountError, string> = {};
