import type { Reversal, Trail } from '../../../src/domain/books/trail';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import type { Day } from '../../../src/domain/dates/days';
import { AppError } from '../../../src/domain/errors/AppError';
import { newId } from '../../../src/domain/identifiers/ids';
import { correctionDay } from '../../../src/domain/ledger/posting';
import type { Change } from '../core/once';

/** Sorts latest date first, so that a list or a search needs no `orderBy`, and so no index. */
export function datedId({ now }: Change, date: Day): string {
  const digits = `${date.replaceAll('-', '')}${now}`;
  return `${digits.replace(/\d/g, digit => String(9 - Number(digit)))}-${newId()}`;
}

/** The trail of something that happened on `date`, which cannot be still to come. */
export function newTrail({ userId, now }: Change, date: Day): Trail {
  if (date > dayInBucharest(now)) {
    throw new AppError('common.futureDate');
  }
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
