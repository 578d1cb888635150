import { useEffect, useRef, useState } from 'react';
import { useToast } from '../components/feedback/useToast';
import { AppError, isPassing, type Problem, problemOf } from '../domain/errors/AppError';

interface Task {
  busy: boolean;
  /** `onDone` is skipped when the work fails, and when the screen has closed meanwhile. */
  run<Result>(work: () => Promise<Result>, onDone?: (result: Result) => void): Promise<void>;
}

function mayPass(problem: Problem): boolean {
  return isPassing(problem) || problem.code === 'common.unexpected';
}

/** Runs what a button starts: one at a time, with a failure shown as a toast that can retry. */
export function useTask(offersRetry: (problem: Problem) => boolean = mayPass): Task {
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  // State would change too late to stop the second of two quick taps.
  const isRunning = useRef(false);
  const isMounted = useRef(false);
  const attempts = useRef(0);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const run: Task['run'] = async (work, onDone) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    const attempt = ++attempts.current;
    // A toast can outlive its screen, or a later attempt that went through.
    const retry = (): unknown =>
      isMounted.current && attempt === attempts.current && run(work, onDone);
    try {
      const result = await work();
      if (isMounted.current) {
        onDone?.(result);
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        console.error(error);
      }
      const problem = problemOf(error);
      const canRetry = isMounted.current && offersRetry(problem);
      toast.failure(problem, canRetry ? retry : undefined);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  };

  return { busy, run };
}
