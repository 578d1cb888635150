import type { EfacturaError } from '../../domain/efactura/errors';
import type { efactura as romanian } from '../ro/efactura';
import type { Translation } from '../Translation';

export const efactura: Translation<typeof romanian> = {
  title: 'e-Factura',
  about: 'Invoices to submit and invoices received',
  views: { toSubmit: 'To submit', received: 'Received' },
  deadline: {
    left_one: '1 working day left',
    left_other: '{{count}} working days left',
    today: 'Today is the last day',
    passed: 'Deadline passed',
  },
  attention: {
    count_one: 'One invoice to submit to e-Factura',
    count_other: '{{count}} invoices to submit to e-Factura',
    atLeast: 'At least {{counted}}',
  },
  out: {
    how: 'Open an invoice, save its XML and upload it to the tax agency’s portal (SPV) within 5 working days of issue.',
    none: 'Every invoice has been submitted.',
    waiting: 'To submit to e-Factura',
    submitted: 'Submitted to e-Factura',
    markedOn: 'Marked on {{date}}',
    share: 'Share the XML',
    shareHint: 'To upload to SPV',
    mark_one: 'Mark as submitted',
    mark_other: 'Mark {{count}} as submitted',
    question_one: 'Have you uploaded the invoice to SPV?',
    question_other: 'Have you uploaded the {{count}} invoices to SPV?',
    effect: 'A submitted invoice cannot be cancelled. It is corrected with a storno.',
    yes: 'Yes, mark',
    unmark: 'Mark as not submitted',
    unmarkHint: 'If ANAF rejected it, or you marked it by mistake',
  },
  in: {
    import: 'Import XML or ZIP',
    emptyTitle: 'No e-Factura received',
    empty:
      'Download your suppliers’ invoices from SPV, then pick the XML or ZIP files here, as many as you like, up to {{megabytes}} MB each.',
    results: 'e-Factura import',
    progress: 'Reading the files: {{done}} of {{total}}',
    outcomes: {
      added: 'Added. Open it to confirm the purchase.',
      duplicate: 'Duplicate: it was imported before.',
      booked: 'The purchase was already recorded. The file is kept.',
    },
  },
  view: {
    invoice: 'Invoice {{number}}',
    creditNote: 'Credit note {{number}}',
    supplier: 'Supplier',
    buyer: 'Buyer',
    date: 'Issue date',
    dueDate: 'Due date',
    net: 'Total without VAT',
    vat: 'VAT {{percent}}%',
    vatInLei: 'VAT in lei',
    payable: 'Left to pay',
    adjustment: 'Discount or charge on the whole invoice',
    notes: 'Notes',
  },
  rate: {
    title: 'Exchange rate',
    why: 'The invoice is in {{currency}}, and the books are kept in lei. Type the National Bank’s rate in force on {{date}}.',
    label: 'Rate for 1 {{currency}}',
    total: 'Total in its currency',
    inLei: 'Total in lei',
  },
  audit: {
    markSubmitted: 'Marked as submitted to e-Factura',
    unmarkSubmitted: 'Marked as not submitted',
    receive: 'Imported an e-Factura',
  },
};

export const efacturaErrors: Record<EfacturaError, string> = {
  notAnInvoice:
    'The file holds no e-Factura in UBL format. Pick the invoice’s XML, or the ZIP downloaded from SPV.',
  notForEfactura:
    '{{number}} does not go to e-Factura: it is cancelled, a proforma or an opening balance.',
  otherBuyer: 'The invoice is addressed to another company: {{buyer}}.',
  ownInvoice: 'Your company issued this invoice to {{buyer}}, so it is not a purchase.',
  rejection: 'This is a rejection from ANAF, not an invoice. {{reason}}',
  severalInvoices: 'The archive holds several invoices. Unpack it and pick all its files.',
  unreadableField:
    'The field {{field}} is missing or unreadable (“{{text}}”). Download the invoice from SPV again.',
  vatDrift:
    'The lines’ VAT roundings add up to a whole leu, so e-Factura would reject the invoice. Split the lines between two invoices.',
};
