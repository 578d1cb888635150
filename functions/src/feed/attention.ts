import type { Query } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import type { Day } from '../../../src/domain/dates/days';
import { addMonths, monthOf } from '../../../src/domain/dates/months';
import type { Attention } from '../../../src/domain/feed/clients';
import { readThroughOf } from '../../../src/domain/feed/post';
import type { Handler } from '../core/context';
import { found, users } from '../core/firestore';
import { documentsOf } from '../documents/records';
import { isAttendanceDue } from '../hr/staff';
import { invoicesOf } from '../invoices/records';
import { companiesOpenTo } from './reach';
import { feedMarksOf, postsOf } from './records';

async function countOf(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

async function countUnread(companyId: string, reader: Profile): Promise<number> {
  const mark = (await feedMarksOf(reader.id).doc(companyId).get()).data() ?? null;
  return countOf(
    postsOf(companyId)
      .where('lastAt', '>', new Date(readThroughOf(mark, reader)))
      .where('lastBy', '!=', reader.id)
      .orderBy('lastAt', 'desc'),
  );
}

async function attentionIn(companyId: string, reader: Profile, today: Day): Promise<Attention> {
  const invoices = invoicesOf(companyId);
  const documents = documentsOf(companyId);
  const lastMonth = addMonths(monthOf(today), -1);
  const [unreadPosts, overdueInvoices, documentsToConfirm, isDue] = await Promise.all([
    countUnread(companyId, reader),
    countOf(invoices.where('isOpen', '==', true).where('dueDate', '<', today)),
    countOf(documents.where('confirmed', '==', false).where('archived', '==', false)),
    isAttendanceDue(companyId, lastMonth),
  ]);
  const monthToClose = isDue ? lastMonth : null;
  return { companyId, unreadPosts, overdueInvoices, documentsToConfirm, monthToClose };
}

export const attention: Handler<'feed', 'attention'> = async (
  { companyIds },
  { userId, today },
) => {
  const profile = found(await users.doc(userId).get());
  const open = await companiesOpenTo(profile, companyIds);
  return Promise.all([...open.keys()].map(id => attentionIn(id, profile, today)));
};
