import { z } from 'zod';
import { AppError, type ErrorParams, type Problem } from './AppError';
import type { ErrorCode } from './codes';

/** A schema's message. zod and the forms carry only a string, so the problem travels as JSON. */
export function message(code: ErrorCode, params?: ErrorParams): string {
  return JSON.stringify({ code, params });
}

export function readMessage(text: string): Problem {
  return JSON.parse(text) as Problem;
}

/** The message of a check that names none. */
export function defaultMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return message('common.required');
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return message('common.tooLong', { max: Number(issue.maximum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return message('common.tooMany', { max: Number(issue.maximum) });
  }
  return message(issue.code === 'too_big' ? 'common.tooLarge' : 'common.invalidValue');
}

/** Throws the first problem, with the path of its field as `field`. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value, { error: defaultMessage });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const { code, params } = readMessage(issue.message);
  throw new AppError(code, { ...params, field: issue.path.join('.') });
}

/** Lets a reader that throws `AppError`s serve as a schema's transform. */
export function readWith<Input, Output>(
  read: (value: Input) => Output,
): (value: Input, context: z.RefinementCtx) => Output {
  return (value, context) => {
    try {
      return read(value);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      context.addIssue({ code: 'custom', message: message(error.code, error.params) });
      return z.NEVER;
    }
  };
}
