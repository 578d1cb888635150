import { AppError } from '../errors/AppError';
import type { Day } from './days';

export function refuseIfFuture(day: Day, today: Day): void {
  if (day > today) {
    throw new AppError('common.futureDate');
  }
}
