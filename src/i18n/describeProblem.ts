import type { TFunction } from 'i18next';
import type { Problem } from '../domain/errors/AppError';

export function describeProblem(t: TFunction, problem: Problem): string {
  return t(`errors.${problem.code}`, { replace: problem.params });
}
