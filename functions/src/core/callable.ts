import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Area } from '../../../src/domain/calls/types';
import { AppError, type Problem, problemOf } from '../../../src/domain/errors/AppError';
import { serve } from './serve';
import { isTransient } from './transient';

/** The one callable function of an area. A refusal carries its `Problem` as the details. */
export function callable(
  area: Area,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) {
        throw new AppError('common.signedOut');
      }
      return await serve(
        area,
        data,
        { userId: auth.uid, email: auth.token.email ?? '' },
        Date.now(),
      );
    } catch (error) {
      const problem = problemForCaller(error);
      throw new HttpsError(
        problem.code === 'common.unexpected' ? 'internal' : 'failed-precondition',
        problem.code,
        problem,
      );
    }
  });
}

/** Logs what was not a refusal; the caller learns nothing of it. */
export function problemForCaller(error: unknown): Problem {
  if (isTransient(error)) {
    logger.warn(error);
    return { code: 'common.busy' };
  }
  if (!(error instanceof AppError)) {
    logger.error(error);
  }
  return problemOf(error);
}
