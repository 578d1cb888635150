import type { RegisterError } from '../../domain/register/errors';

export const register = {};

export const registerErrors: Record<RegisterError, string> = {};
