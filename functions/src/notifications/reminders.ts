import type { Query } from 'firebase-admin/firestore';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { addDays, type Instant } from '../../../src/domain/dates/days';
import type { NotificationKind } from '../../../src/domain/notifications/kinds';
import { PROFORMA_REMINDER_DAYS } from '../../../src/domain/notifications/notification';
import { acrossCompanies } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { companyIdOf } from '../feed/records';
import { everyoneIn, notify } from './notify';

const PAGE_SIZE = 100;

async function remindOf(
  invoices: Query<unknown>,
  kind: NotificationKind,
  now: Instant,
): Promise<void> {
  for await (const page of pagesOf(invoices, PAGE_SIZE)) {
    await Promise.all(
      page.docs.map(async ({ id, ref }) => {
        const companyId = companyIdOf(ref);
        await notify(await everyoneIn(companyId), {
          kind,
          companyId,
          subject: { type: 'invoice', id },
          partId: null,
          createdAt: now,
        });
        // Last, so that the next run takes up an invoice that this one did not finish.
        await ref.update({ isReminded: true });
      }),
    );
  }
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
  await remindOf(overdue, 'overdue', now);
  await remindOf(unconverted, 'issue_fiscal', now);
}
