import type { AccountError } from '../../domain/account/errors';
import type { account as romanian } from '../ro/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof romanian> = {};

export const accountErrors: Record<AccountError, string> = {};
