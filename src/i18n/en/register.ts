import type { RegisterError } from '../../domain/register/errors';
import type { register as romanian } from '../ro/register';
import type { Translation } from '../Translation';

export const register: Translation<typeof romanian> = {};

export const registerErrors: Record<RegisterError, string> = {};
