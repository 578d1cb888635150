import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { BUCHAREST } from '../../../src/domain/dates/bucharest';
import type { Instant } from '../../../src/domain/dates/days';

/** Runs a job each day at `HH:mm`, Bucharest time. A failed run is retried, so jobs bear repeats. */
export function daily(time: string, job: (now: Instant) => Promise<void>): ScheduleFunction {
  return onSchedule(
    { schedule: `every day ${time}`, timeZone: BUCHAREST, retryCount: 3, timeoutSeconds: 1800 },
    () => job(Date.now()),
  );
}
