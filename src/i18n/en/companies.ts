import type { CompaniesError } from '../../domain/companies/errors';
import type { companies as romanian } from '../ro/companies';
import type { Translation } from '../Translation';

export const companies: Translation<typeof romanian> = {
  title: 'Your companies',
  search: 'Search by name or fiscal code',
  add: 'Add a company',
  addFirst: 'Add your first company',
  addFirstHint: 'Start with its fiscal code, and we fill in what the register knows.',
  open: 'Open',
  stranded: {
    message_one:
      'A message, draft or document was not sent, because you no longer have access to its company. If you get it back, you can try again.',
    message_other:
      '{{count}} messages, drafts or documents were not sent, because you no longer have access to their company. If you get it back, you can try again.',
    discard: 'Delete from this phone',
    question: 'Delete what was not sent?',
    warning: 'The app has no other copy.',
  },
  newCompany: 'New company',
  save: 'Add the company',
  fiscalCode: 'Fiscal code',
  name: 'Name',
  personName: 'Full name',
  regNumber: 'Trade register number',
  vatPayer: 'VAT payer',
  address: 'Address',
  county: 'County',
  city: 'Town',
  sector: 'Sector',
  street: 'Street and number',
  settings: {
    title: 'Company details',
    subtitle: 'Invoices already issued stay as they are',
    invoicing: 'Invoicing',
    shareCapital: 'Share capital',
    paymentTerm: 'Payment term',
    paymentTermHint: 'Sets the due date suggested on a new invoice.',
    days: 'days',
    bankAccounts: 'Bank accounts',
    onInvoices: 'shown on invoices',
    iban: 'IBAN',
    bank: 'Bank',
    addAccount: 'Add an account',
    removeAccount: 'Remove account {{position}}',
  },
  series: {
    title: 'Series and numbers',
    add: 'New series',
    edit: 'Series {{name}}',
    name: 'Series',
    firstNumber: 'First number',
    hint: 'Coming from another program? Start from its next number. After its first paper, a series can no longer be changed. New papers use the series added last.',
    next: 'Next is {{number}}',
    inUse: 'In use',
    save: 'Save series',
    remove: 'Delete series',
    kinds: { fiscal: 'Invoices', proforma: 'Proformas', cashReceipt: 'Cash receipts' },
  },
  formerMember: 'Anonymised user',
  audit: {
    create: 'Added the company',
    update: 'Edited the company’s settings',
    saveSeries: 'Set up the series',
    removeSeries: 'Deleted the series',
  },
};

export const companiesErrors: Record<CompaniesError, string> = {
  alreadyAdded: 'You already have a company with this fiscal code: {{name}}.',
  dateBeforeLast:
    'The last paper in series {{series}} is dated {{date}}. Choose that date or a later one.',
  fiscalCodeByAccountant: 'Only the company’s accountant can correct its fiscal code.',
  fiscalCodeInUse: 'The fiscal code can no longer be changed: issued papers carry it.',
  invalidSeriesName: 'Use only plain letters, digits and hyphens.',
  lastSeries: 'Each kind of paper needs at least one series.',
  notWhole: 'Type a whole number, with digits only.',
  numberTaken:
    'You already have invoice {{series}} {{number}}. Start the series from a higher number.',
  repeatedIban: 'This account is already listed.',
  seriesExists: 'You already have the series {{series}}.',
  seriesInUse: 'Series {{series}} has issued papers and can no longer be changed.',
  unknownSeries: 'There is no series {{series}} for this kind of paper.',
};
