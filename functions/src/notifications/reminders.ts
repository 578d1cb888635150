import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { addDays, type Instant } from '../../../src/domain/dates/days';
import type { NotificationKind } from '../../../src/domain/notifications/kinds';
import { PROFORMA_REMINDER_DAYS } from '../../../src/domain/notifications/notification';
import { acrossCompanies, companyIdOf } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { everyoneIn, notify } from './notify';

const PAGE_SIZE = 100;

async function remind(
  invoice: DocumentReference<unknown>,
  kind: NotificationKind,
  now: Instant,
): Promise<void> {
  const companyId = companyIdOf(invoice);
  await notify(await everyoneIn(companyId), {
    kind,
    companyId,
    subject: { type: 'invoice', id: invoice.id },
    partId: null,
    createdAt: now,
  });
  // Last, so that the next run takes up an invoice that this one did not finish.
  await invoice.update({ isReminded: true });
}

/** Returns what went wrong, since one invoice's failure must not hold up the rest. */
async function remindOfAll(
  invoices: Query<unknown>,
  kind: NotificationKind,
  now: Instant,
): Promise<unknown[]> {
  const failures: unknown[] = [];
  for await (const page of pagesOf(invoices, PAGE_SIZE)) {
    await Promise.all(
      page.docs.map(({ ref }) => remind(ref, kind, now).catch(error => failures.push(error))),
    );
  }
  return failures;
}

/** Reads only the invoices that are owed a reminder, however long ago they fell due. */
export async function sendReminders(now: Instant): Promise<void> {
  const today = dayInBucharest(now);
  const unreminded = acrossCompanies('invoices').where('isReminded', '==', false);
  const overdue = unreminded.where('isOpen', '==', true).where('dueDate', '<', today);
  const unconverted = unreminded
    .where('type', '==', 'proforma')
    .where('status', '==', 'issued')
    .where('issueDate', '<=', addDays(today, -PROFORMA_REMINDER_DAYS));
  const failures = [
    ...(await remindOfAll(overdue, 'overdue', now)),
    ...(await remindOfAll(unconverted, 'issue_fiscal', now)),
  ];
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some reminders could not be sent');
  }
}
