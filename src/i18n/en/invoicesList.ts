import type { invoicesList as romanian } from '../ro/invoicesList';
import type { Translation } from '../Translation';

export const invoicesList: Translation<typeof romanian> = {
  search: 'Search by customer or number',
  quick: {
    all: 'All',
    open: 'Unpaid',
    overdue: 'Overdue',
    proformas: 'Proformas',
    drafts: 'Drafts',
  },
  types: {
    fiscal: 'Fiscal',
    proforma: 'Proformas',
  },
  status: 'Status',
  from: 'Issued from',
  min: 'Lowest total',
  max: 'Highest total',
  empty: 'No invoices yet',
  emptyHint:
    'Choose the customer and say what you sold. The number, the VAT and the PDF are done for you.',
  noMatch: 'No invoice matches.',
  paused: 'Only the newer invoices have been searched so far.',
  searchOn: 'Search older ones too',
  noCustomer: 'No customer',
  noNumber: 'No number',
  dueOn: 'due {{day}}',
  left: '{{amount}}\u00a0left',
  late_one: 'a day late',
  late_other: '{{count}} days late',
  toCollect_one: 'To collect from one invoice',
  toCollect_other: 'To collect from {{count}} invoices',
};
