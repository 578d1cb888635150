import type { AccountError } from '../../domain/account/errors';
import type { account as romanian } from '../ro/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof romanian> = {};

export const accountErrors: Record<AccountError, string> = {
  disabled: 'This account has been disabled.',
  emailTaken: 'This address already has an account. Sign in or reset the password.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes or reset your password.',
  weakPassword: 'Choose a stronger password, of at least 8 characters.',
  wrongPassword: 'The e-mail or the password is wrong.',
};
