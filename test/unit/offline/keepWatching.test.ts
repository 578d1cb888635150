import { keepWatching } from '../../../src/services/keepWatching';

jest.useFakeTimers();

test('a failing listener is restarted after 1, 2 and 4 seconds, until it is stopped', () => {
  const watch = jest.fn(watcher => {
    watcher.onFailure({ code: 'common.busy' });
    return () => {};
  });
  const stop = keepWatching(watch, jest.fn(), jest.fn());
  jest.advanceTimersByTime(7000);
  stop();
  jest.advanceTimersByTime(60_000);
  expect(watch).toHaveBeenCalledTimes(4);
});

test('a listener that never says anything counts as out of reach', () => {
  const onProblem = jest.fn();
  keepWatching(() => () => {}, jest.fn(), onProblem);
  jest.advanceTimersByTime(20_000);
  expect(onProblem).toHaveBeenCalledWith({ code: 'common.unreachable' });
});
