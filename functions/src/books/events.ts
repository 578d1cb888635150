import type { CollectionReference } from 'firebase-admin/firestore';
import type { BookEvent, EventDetails } from '../../../src/domain/books/event';
import { eventPostings } from '../../../src/domain/books/eventPostings';
import { wageCostDate, type WageMonth } from '../../../src/domain/books/wages';
import { formatDay } from '../../../src/domain/dates/format';
import { AppError } from '../../../src/domain/errors/AppError';
import { correctionDay } from '../../../src/domain/ledger/lock';
import { reversalOf } from '../../../src/domain/ledger/posting';
import type { Handler } from '../core/context';
import { companyCollection, found } from '../core/firestore';
import { type Change, once, type Outcome } from '../core/once';
import { findOverpayer } from '../customers/overpayments';
import { statementLinesOf } from '../customers/statement';
import { post } from '../ledger/post';
import { datedId, newReversal, newTrail } from './trail';
import { addWagesPaid, readWageMonth } from './wages';

export function eventsOf(companyId: string): CollectionReference<BookEvent> {
  return companyCollection(companyId, 'bookEvents');
}

function aboutEvent({ id, date }: BookEvent): Outcome<never> {
  return { subject: { type: 'bookEvent', id }, label: formatDay(date) };
}

/** All that has to be read before an event is booked. */
async function readWagesOf(change: Change, { wageMonth }: EventDetails): Promise<WageMonth | null> {
  return wageMonth === null ? null : readWageMonth(change, wageMonth);
}

/** Only writes, so one change can book many. An overpayment goes on its customer's statement. */
export function bookEvent(
  change: Change,
  details: EventDetails,
  wages: WageMonth | null,
  customerId?: string,
): BookEvent {
  const { tx, company } = change;
  if (details.vat !== 0 && !company.vatPayer) {
    throw new AppError('books.vatNotCharged');
  }
  const event: BookEvent = {
    ...details,
    ...newTrail(change, details.date),
    id: datedId(change, details.date),
    costDate: wages && wageCostDate(company, wages.id, details.date),
  };
  tx.create(eventsOf(company.id).doc(event.id), event);
  post(change, ...eventPostings(event, wages, customerId));
  if (wages) {
    addWagesPaid(change, wages, event.amount);
  }
  return event;
}

export const recordEvent: Handler<'books', 'recordEvent'> = (input, context) =>
  once(input, context, async change => {
    const wages = await readWagesOf(change, input.event);
    const event = bookEvent(change, input.event, wages, await findOverpayer(change, input.event));
    return { ...aboutEvent(event), reply: { id: event.id } };
  });

export const reverseEvent: Handler<'books', 'reverseEvent'> = (input, context) =>
  once(input, context, async change => {
    const { tx, company } = change;
    const document = eventsOf(company.id).doc(input.eventId);
    const event = found(await tx.get(document));
    const wages = await readWagesOf(change, event);
    const line = await tx.get(statementLinesOf(company.id).doc(event.id));

    const reversal = newReversal(change, event, input.reason);
    const opposites = eventPostings(event, wages, line.data()?.customerId).map(posting =>
      reversalOf(posting, correctionDay(company, posting.date, reversal.date)),
    );
    tx.update(document, { reversal });
    post(change, ...opposites);
    if (wages) {
      addWagesPaid(change, wages, -event.amount);
    }
    return aboutEvent(event);
  });
