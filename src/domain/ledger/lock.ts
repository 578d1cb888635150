import type { Company } from '../companies/company';
import type { Day } from '../dates/days';
import { formatDay } from '../dates/format';
import { AppError } from '../errors/AppError';

type Lock = Pick<Company, 'lockedThrough'>;

export function isLocked(lock: Lock, day: Day): lock is { lockedThrough: Day } {
  return lock.lockedThrough !== null && day <= lock.lockedThrough;
}

export function refuseIfLocked(lock: Lock, date: Day): void {
  if (isLocked(lock, date)) {
    throw new AppError('common.booksLocked', { date: formatDay(lock.lockedThrough) });
  }
}

/** A correction goes on the day that it concerns, unless that day's books are locked. */
export function correctionDay(lock: Lock, concerned: Day, otherwise: Day): Day {
  return isLocked(lock, concerned) ? otherwise : concerned;
}
