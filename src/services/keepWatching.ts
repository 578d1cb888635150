import type { StopWatching, Watcher } from '../api/watch';
import type { Problem } from '../domain/errors/AppError';
import { backoffMs } from './backoff';

export type Watch<T> = (watcher: Watcher<T>) => StopWatching;

/** How long a listener may be out of step before the server counts as out of reach. */
const PATIENCE_MS = 4000;
/** The same for the first answer. On a network that swallows requests, nothing else would tell. */
const FIRST_PATIENCE_MS = 20_000;

/** Restarts a failed listener with backoff, and reports one that has lost the server. */
export function keepWatching<T>(
  watch: Watch<T>,
  onValue: (value: T) => void,
  onProblem: (problem: Problem) => void,
): StopWatching {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop: StopWatching;

  function expectWithin(patienceMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => onProblem({ code: 'common.unreachable' }), patienceMs);
  }

  function start(): void {
    stop = watch({
      onValue(value) {
        clearTimeout(timer);
        failures = 0;
        onValue(value);
      },
      onWaiting() {
        expectWithin(PATIENCE_MS);
      },
      onFailure(problem) {
        clearTimeout(timer);
        timer = setTimeout(start, backoffMs(failures++));
        onProblem(problem);
      },
    });
  }

  expectWithin(FIRST_PATIENCE_MS);
  start();
  return () => {
    clearTimeout(timer);
    stop();
  };
}
