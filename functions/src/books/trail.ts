import type { Reversal, Trail } from '../../../src/domain/books/trail';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import type { Day } from '../../../src/domain/dates/days';
import { refuseIfFuture } from '../../../src/domain/dates/refuseIfFuture';
import { AppError } from '../../../src/domain/errors/AppError';
import { newId } from '../../../src/domain/identifiers/ids';
import { correctionDay } from '../../../src/domain/ledger/lock';
import { dayKey, instantKey } from '../../../src/domain/records/newestFirst';
import type { Change } from '../core/once';

/** Sorts the latest date first, and within it the latest made. */
export function datedId({ now }: Change, date: Day): string {
  return `${dayKey(date)}${instantKey(now)}-${newId()}`;
}

/** The trail of something that happened on `date`, which cannot be still to come. */
export function newTrail({ userId, now }: Change, date: Day): Trail {
  refuseIfFuture(date, dayInBucharest(now));
  return { createdBy: userId, createdAt: now, reversal: null };
}

export function refuseIfReversed({ reversal }: Trail): void {
  if (reversal) {
    throw new AppError('books.alreadyReversed');
  }
}

export function newReversal(
  { company, userId, now }: Change,
  record: Trail & { date: Day },
  reason: string,
): Reversal {
  refuseIfReversed(record);
  return {
    date: correctionDay(company, record.date, dayInBucharest(now)),
    reason,
    userId,
    at: now,
  };
}
