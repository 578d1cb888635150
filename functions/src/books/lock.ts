import { formatDay } from '../../../src/domain/dates/format';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { companies } from '../core/firestore';
import { once } from '../core/once';

/** Today always stays open, so that a correction has a day to go on. */
export const lock: Handler<'books', 'lock'> = (input, context) =>
  once(input, context, async ({ tx, company }) => {
    const { through } = input;
    if (through !== null && through >= context.today) {
      throw new AppError('books.lockNotPast');
    }
    tx.update(companies.doc(company.id), { lockedThrough: through });
    return { subject: null, label: through ? formatDay(through) : '' };
  });
