import type { ReportsError } from '../../domain/reports/errors';
import type { reports as romanian } from '../ro/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof romanian> = {
  title: 'Reports',
  about: 'Charts, comparisons and PDF export',
  figures: {
    profit: 'Profit',
    income: 'Income',
    expenses: 'Expenses',
    receivables: 'Receivables',
    funds: 'Available funds',
    cash: 'Cash',
    bank: 'Bank',
    vat: 'VAT to recover',
    vatOwed: 'VAT owed',
    stock: 'Stock value',
  },
  attention: 'Needs attention',
  belowZero: {
    cash: 'Cash is below zero',
    stock: 'Stock is below zero',
    hint: 'An entry or the opening balance is missing.',
  },
  firstSteps: {
    title: 'First steps',
    invoice: 'Issue your first invoice',
    invoiceHint: 'Income and receivables show here at once.',
    opening: 'Enter the opening balances',
    openingHint: 'Money in the bank and in cash, and stock.',
    accountant: 'Work with your accountant',
    accountantHint: 'Enter their invitation code.',
  },
  period: 'Period',
  periods: { month: 'Month', quarter: 'Quarter', year: 'Year' },
  running: 'in progress',
  balanceOn: 'on {{date}}',
  against: 'against {{period}}: {{amount}}',
  unchanged: 'Unchanged',
  entries: 'Entries',
  noEntries: 'No entries in this period.',
  reversal: 'Reversal',
  sources: {
    invoice: 'Invoice',
    storno: 'Storno invoice',
    receipt: 'Receipt',
    refund: 'Refund to a customer',
    purchase: 'Purchase',
    purchasePayment: 'Supplier payment',
    payroll: 'Payroll',
  },
  customise: 'Customise',
  metrics: 'Metrics',
  compare: 'Compare with the previous period',
  exportPdf: 'Export PDF',
  paper: {
    title: 'Financial report {{period}}',
    metric: 'Metric',
    change: 'Change',
    note: 'Drawn up on {{date}}. Profit, income and expenses are totals for the period; the rest are balances at its end.',
  },
  audit: { saveLayout: 'Customised the report' },
};

export const reportsErrors: Record<ReportsError, string> = {
  noMetric: 'Choose at least one metric.',
};
