import type { StopWatching, Watcher } from '../api/watch';
import type { Problem } from '../domain/errors/AppError';
import { backoffMs } from './backoff';

export type Watch<T> = (watcher: Watcher<T>) => StopWatching;

/** How long a listener may be out of step before the server counts as out of reach. */
const PATIENCE_MS = 4000;

/** Restarts a failed listener with backoff, and reports one that has lost the server. */
export function keepWatching<T>(
  watch: Watch<T>,
  onValue: (value: T) => void,
  onProblem: (problem: Problem) => void,
): StopWatching {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop: StopWatching;

  function start(): void {
    stop = watch({
      onValue(value) {
        clearTimeout(timer);
        failures = 0;
        onValue(value);
      },
      onWaiting() {
        clearTimeout(timer);
        timer = setTimeout(() => onProblem({ code: 'common.unreachable' }), PATIENCE_MS);
      },
      onFailure(problem) {
        clearTimeout(timer);
        timer = setTimeout(start, backoffMs(failures++));
        onProblem(problem);
      },
    });
  }

  start();
  return () => {
    clearTimeout(timer);
    stop();
  };
}
