import { isCreditNote, type Purchase } from '../books/purchase';
import { byDate } from '../dates/days';
import type { Month } from '../dates/months';
import type { CompanyDocument } from '../documents/document';
import { BLANK_PARTY } from '../parties/party';
import { appearancesIn, type JournalRow, linesOf, type MoneyRow } from './journal';
import { vatSharesOf } from './vatShares';

/** A purchase, with the e-Factura that it was booked from. */
export interface Bought {
  purchase: Purchase;
  efactura?: CompanyDocument;
}

function purchasePaper({ id, number, supplierName, fiscalCode, vat }: Purchase): MoneyRow['paper'] {
  const partner = { ...BLANK_PARTY, name: supplierName, fiscalCode, vatPayer: vat !== 0 };
  return { id, number, partner };
}

function kindOf(purchase: Purchase): JournalRow['kind'] {
  if (purchase.isTillReceipt) {
    return 'tillReceipt';
  }
  return isCreditNote(purchase) ? 'storno' : 'invoice';
}

function purchaseRows(month: Month, { purchase, efactura }: Bought): JournalRow[] {
  const isMerchandise = purchase.kind === 'merchandise';
  const description = purchase.description || (isMerchandise ? 'Mărfuri' : 'Cheltuieli');
  return appearancesIn(month, purchase).map(seen => ({
    ...purchasePaper(purchase),
    id: seen.id,
    kind: kindOf(purchase),
    date: seen.date,
    dueDate: seen.date === purchase.date ? purchase.dueDate : null,
    lines: linesOf(vatSharesOf(purchase, efactura?.suggestion?.efactura), description, seen),
    remark: seen.remark,
    purchase: { isMerchandise, deductiblePercent: purchase.deductiblePercent },
  }));
}

export function purchaseJournal(month: Month, bought: Bought[]): JournalRow[] {
  return bought.flatMap(each => purchaseRows(month, each)).sort(byDate);
}

function paymentRows(month: Month, purchase: Purchase): MoneyRow[] {
  return purchase.payments.flatMap(payment =>
    appearancesIn(month, { ...payment, id: purchase.id }).map(({ date, signed }) => ({
      date,
      number: purchase.number,
      amount: signed(isCreditNote(purchase) ? -payment.amount : payment.amount),
      account: payment.account,
      paper: purchasePaper(purchase),
    })),
  );
}

/** What suppliers were paid in the month, whenever the purchases were made. */
export function moneyOut(month: Month, purchases: Purchase[]): MoneyRow[] {
  return purchases.flatMap(purchase => paymentRows(month, purchase)).sort(byDate);
}
