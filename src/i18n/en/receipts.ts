import type { ReceiptsError } from '../../domain/receipts/errors';
import type { receipts as romanian } from '../ro/receipts';
import type { Translation } from '../Translation';

export const receipts: Translation<typeof romanian> = {
  methods: {
    bank: 'By bank',
    cash: 'Cash',
  },
  method: 'Payment method',
  amount: 'Amount',
  date: 'Date',
  kinds: {
    refund: 'Refund',
    reversal: 'Reversal',
  },
  reversed: 'Reversed',
  cashReceipt: 'Cash receipt {{number}}',
  showCashReceipt: 'View the cash receipt',
  payment: {
    title: 'Receipt for {{number}}',
    save: 'Record the receipt',
    saved: 'The receipt was recorded.',
    reverse: 'Reverse the receipt',
  },
  refund: {
    title: 'Refund for {{number}}',
    save: 'Record the refund',
    saved: 'The refund was recorded.',
    reverse: 'Reverse the refund',
  },
  reverseQuestion: 'Reverse {{amount}}?',
  reverseEffect: 'It stays in the history, followed by the opposite amount.',
  ceiling: {
    title: 'Over the legal cash ceiling',
    day: 'That makes {{total}} in cash with this customer in one day, and Law 70/2015 allows {{ceiling}}. The rest has to go by bank.',
    invoice:
      'That makes {{total}} in cash on this invoice, and Law 70/2015 allows {{ceiling}}, even in parts. The rest has to go by bank.',
  },
  empty: 'No receipts',
  emptyHint: 'When money comes in, open its invoice and tap “Record a receipt”.',
  thisMonth: 'This month',
  overdue: 'Overdue',
  report: {
    title: 'Receipts report',
    hint: 'By period, and overdue by age',
    toCollect: 'Still to collect',
    showOverdue: 'See the overdue',
    ages: {
      notDue: 'Not yet due',
      upTo30: '1–30 days',
      upTo60: '31–60 days',
      upTo90: '61–90 days',
      over90: 'Over 90 days',
    },
    invoices_one: 'one invoice',
    invoices_other: '{{count}} invoices',
  },
  audit: {
    record: 'Recorded a receipt',
    refund: 'Refunded the customer',
    reverse: 'Reversed a receipt or a refund',
  },
};

export const receiptsErrors: Record<ReceiptsError, string> = {
  beforeInvoice: 'The invoice was issued on {{date}}. Choose that date or a later one.',
  beforeStorno: 'The storno was issued on {{date}}. Choose that date or a later one.',
  nothingOpen: 'Nothing is left to collect on {{number}}.',
  notReversible: 'It was already reversed, or is still being recorded.',
  overpayment: 'That is more than the {{max}} left to collect.',
  refundTooLarge: 'That is more than the {{max}} you owe the customer.',
};
