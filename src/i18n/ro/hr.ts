import type { HrError } from '../../domain/hr/errors';

export const hr = {};

export const hrErrors: Record<HrError, string> = {};
