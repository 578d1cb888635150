import type { Company } from '../../../src/domain/companies/company';
import { awaitsConversion } from '../../../src/domain/invoices/state';
import type {
  InvoiceFacts,
  MentionFacts,
  Notification,
} from '../../../src/domain/notifications/notification';
import type { Handler } from '../core/context';
import { found, recordsOf, users } from '../core/firestore';
import { companiesOpenTo, namesIn } from '../feed/reach';
import { writingAt } from '../feed/thread';
import { invoicesOf } from '../invoices/records';
import { receiptsOf } from '../receipts/records';
import { notificationsOf } from './notify';

async function mentionFacts(
  company: Company,
  { subject, partId }: Notification,
): Promise<MentionFacts | null> {
  const writing = await writingAt(company.id, { postId: subject.id, commentId: partId });
  return (
    writing && {
      authorId: writing.authorId,
      text: writing.text,
      names: await namesIn(company, writing),
    }
  );
}

async function invoiceFacts(
  company: Company,
  { kind, subject, partId }: Notification,
): Promise<InvoiceFacts> {
  const invoice = found(await invoicesOf(company.id).doc(subject.id).get());
  const named = { fullNumber: invoice.fullNumber, customerName: invoice.buyer.name };
  if (partId) {
    const { amount, isReversed } = found(await receiptsOf(company.id).doc(partId).get());
    return { ...named, amount, isOutdated: isReversed };
  }
  return {
    ...named,
    amount: invoice.isOpen ? invoice.balance : invoice.grossTotal,
    isOutdated: kind === 'overdue' ? !invoice.isOpen : !awaitsConversion(invoice),
  };
}

export const describe: Handler<'notifications', 'describe'> = async ({ count }, { userId }) => {
  const notifications = notificationsOf(userId);
  const newest = recordsOf(await notifications.orderBy('createdAt', 'desc').limit(count).get());
  const open = await companiesOpenTo(
    found(await users.doc(userId).get()),
    newest.map(({ companyId }) => companyId),
  );

  const descriptions = await Promise.all(
    newest.map(async notification => {
      const { id, kind, companyId } = notification;
      const company = open.get(companyId);
      const factsOf = kind === 'mention' ? mentionFacts : invoiceFacts;
      const facts = company && (await factsOf(company, notification));
      if (!company || !facts) {
        await notifications.doc(id).delete();
        return null;
      }
      return { id, companyId, companyName: company.name, facts };
    }),
  );
  return descriptions.filter(description => description !== null);
};
