import type { InvoicesError } from '../../domain/invoices/errors';

export const invoicesErrors: Record<InvoicesError, string> = {
  alreadySent: 'An invoice that was sent cannot be cancelled; correct it with a storno.',
  cancelled: 'This document was cancelled.',
  cancelLocked: 'The invoice is from a locked period; correct it with a storno.',
  converted: 'The invoice for this proforma was already issued.',
  draftIssued: 'This draft was already issued, as {{number}}.',
  dueBeforeIssue: 'The due date cannot be before the issue date.',
  duplicateNumber: 'There already is an invoice numbered {{number}}.',
  emptyStorno: 'Choose at least one quantity to take back.',
  hasReceipts: 'An invoice with receipts or stornos cannot be cancelled.',
  incompleteAddress:
    'The address of {{name}} is incomplete. An invoice needs the street, the town (in Bucharest, the sector) and the county.',
  noExemptionGround: 'Name the article of law that grants the exemption.',
  noLines: 'Add at least one product or service.',
  notCreditable: 'This document has nothing left to take back.',
  notProforma: 'Only a proforma that is not cancelled can become an invoice.',
  noZeroVatReason: 'Choose why no VAT applies.',
  numberAhead:
    'Series {{series}} continues in the app from number {{next}}, so this number would repeat. First change its starting number in the company’s settings.',
  reverseChargeBuyer:
    'Reverse charge applies only between VAT payers, and {{name}} is not recorded as one.',
  reversedRange: 'The range ends before it starts.',
  stornoTooLarge: 'You can take back at most {{max}}.',
  suppliedAfterIssue: 'The supply date cannot be after the issue date.',
  totalTooLarge: 'An invoice’s total must be under 10 billion lei.',
  zeroQuantity: 'The quantity must be above zero.',
  zeroTotal: 'The invoice’s total is zero. Check the prices and discounts.',
};
