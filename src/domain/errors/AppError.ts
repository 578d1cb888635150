import type { ErrorCode } from './codes';

export type ErrorParams = Record<string, string | number>;

/** What went wrong, in the form that crosses the network and that the app translates. */
export interface Problem {
  code: ErrorCode;
  params?: ErrorParams;
}

/** A refusal that the user is meant to read. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(`${code} ${JSON.stringify(params)}`);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function problemOf(error: unknown): Problem {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: 'common.unexpected' };
}

const PASSING: ErrorCode[] = ['common.offline', 'common.unreachable', 'common.busy'];

/** Whether the same request may well succeed a little later. */
export function isPassing(problem: Problem): boolean {
  return PASSING.includes(problem.code);
}
