import {
  isCreditNote,
  labelOf,
  type Purchase,
  purchasePosting,
} from '../../../src/domain/books/purchase';
import type { PurchaseDetails } from '../../../src/domain/books/purchaseSchemas';
import { paperKeysOf } from '../../../src/domain/books/samePaper';
import { formatDay } from '../../../src/domain/dates/format';
import { AppError } from '../../../src/domain/errors/AppError';
import { searchKeysOf } from '../../../src/domain/text/searchKeys';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once } from '../core/once';
import { findDocument } from '../documents/records';
import { post } from '../ledger/post';
import { bookPayment } from './payPurchase';
import { aboutPurchase, findBookedPaper, purchasesOf, savePurchase } from './purchases';
import { datedId, newTrail } from './trail';

export const recordPurchase: Handler<'books', 'recordPurchase'> = (input, context) =>
  once(input, context, async change => {
    const { purchase: details, documentId } = input;
    if (documentId) {
      await refuseBookedDocument(change, documentId);
    }
    await refuseBookedPaper(change, details);
    const purchase = bookPurchase(change, details, documentId);
    return { ...aboutPurchase(purchase), reply: { id: purchase.id } };
  });

async function refuseBookedDocument(change: Change, documentId: string): Promise<void> {
  const { tx, company } = change;
  await findDocument(change, documentId);
  const booked = purchasesOf(company.id)
    .where('documentId', '==', documentId)
    .where('reversal', '==', null);
  const [twin] = recordsOf(await tx.get(booked.limit(1)));
  if (twin) {
    throw new AppError('books.documentBooked', { label: labelOf(twin) });
  }
}

async function refuseBookedPaper(change: Change, details: PurchaseDetails): Promise<void> {
  const twin = await findBookedPaper(change, details);
  if (twin) {
    throw new AppError('books.alreadyBooked', { label: labelOf(twin), date: formatDay(twin.date) });
  }
}

/** Only writes, so one change can book many. */
export function bookPurchase(
  change: Change,
  details: PurchaseDetails,
  documentId: string | null,
): Purchase {
  const { paidFrom, ...paper } = details;
  const { supplierName, fiscalCode, number, description, date, gross } = paper;
  const purchase: Purchase = {
    ...paper,
    ...newTrail(change, date),
    id: datedId(change, date),
    deductiblePercent: change.company.vatPayer ? paper.deductiblePercent : 0,
    dueDate: isCreditNote(paper) ? null : paper.dueDate,
    documentId,
    payments: [],
    status: 'open',
    paperKeys: paperKeysOf(paper),
    searchKeys: searchKeysOf(
      supplierName,
      number,
      description,
      fiscalCode ? `${fiscalCode} RO${fiscalCode}` : '',
    ),
  };
  post(change, purchasePosting(purchase));
  return paidFrom
    ? bookPayment(change, purchase, { date, amount: Math.abs(gross), account: paidFrom })
    : savePurchase(change, purchase);
}
