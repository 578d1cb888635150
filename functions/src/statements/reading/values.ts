import type { Day } from '../../../../src/domain/dates/days';
import { daySchema } from '../../../../src/domain/dates/schemas';
import { AppError } from '../../../../src/domain/errors/AppError';
import { type Bani, leiToBani } from '../../../../src/domain/money/bani';

// MT940 and CAMT.053 are written by machines, so each value has one spelling.

export function badEntry(value: string): AppError {
  return new AppError('statements.badEntry', { value: value.slice(0, 40) });
}

export function strictDay(text: string): Day {
  if (!daySchema.safeParse(text).success) {
    throw badEntry(text);
  }
  return text;
}

export function strictAmount(text: string, isOutgoing: boolean): Bani {
  const parts = /^(?=.*\d)0{0,15}(\d{0,10})(?:[.,](\d{0,5}))?$/.exec(text);
  if (!parts) {
    throw badEntry(text);
  }
  return leiToBani(`${isOutgoing ? '-' : ''}0${parts[1]}.${parts[2] ?? ''}0`);
}
