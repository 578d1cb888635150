import type { FirmsError } from '../../domain/firms/errors';

export const firms = {};

export const firmsErrors: Record<FirmsError, string> = {};
