import type { StatementsError } from '../../domain/statements/errors';
import type { statements as romanian } from '../ro/statements';
import type { Translation } from '../Translation';

export const statements: Translation<typeof romanian> = {
  title: 'Bank statements',
  about: 'Receipts and payments, from the bank’s file',
  one: 'Bank statement',
  add: 'Import a statement',
  emptyTitle: 'No statements yet',
  empty:
    'Download the statement from your bank as CSV, XLSX, MT940 or CAMT.053. Răboj matches it to your invoices, and you only confirm.',
  nothingNew: 'Every row of this file was already imported.',
  toConfirm: '{{rows}} to confirm',
  nothingWaits: 'Nothing to confirm',
  waiting_one: 'One bank row to confirm',
  waiting_other: '{{count}} bank rows to confirm',
  bookSure_one: 'Confirm the sure match',
  bookSure_other: 'Confirm {{count}} sure matches',
  booking: 'Booking: {{done}} of {{total}}',
  booked_one: 'One row was confirmed.',
  booked_other: '{{count}} rows were confirmed.',
  strangeAccount:
    'Account {{iban}} is not in the company’s details. Check that this statement is its own.',
  repeated_one: 'One row of the file is already in another statement, and stays there.',
  repeated_other: '{{count}} rows of the file are already in other statements, and stay there.',
  foreign_one: 'One row is in a foreign currency and is not booked: the books are in lei.',
  foreign_other:
    '{{count}} rows are in a foreign currency and are not booked: the books are in lei.',
  locked_one:
    'One row falls in the period locked through {{date}}. The accountant can unlock it in Settings.',
  locked_other:
    '{{count}} rows fall in the period locked through {{date}}. The accountant can unlock it in Settings.',
  balance: {
    on: 'Balance on {{date}}',
    bank: 'On the statement',
    ours: 'In the books',
    unstated: 'None stated in lei',
    difference: 'Difference',
    agrees: 'Agrees',
    waiting: 'The books do not have the unconfirmed rows yet.',
    otherAccounts:
      'The books add up all the company’s bank accounts, and this statement does not cover them all.',
    unexplained: 'Check the opening balance, earlier statements and the rows left out.',
  },
  filters: {
    sure: 'Sure',
    unsure: 'To check',
    locked: 'Locked',
    foreign: 'Foreign',
    done: 'Confirmed',
  },
  states: {
    sure: 'Sure match',
    unsure: 'To check',
    locked: 'Locked period',
    foreign: 'Foreign currency',
    done: 'Confirmed',
  },
  kinds: {
    invoices: { name: 'Receipt', hint: 'A customer’s payment, for one invoice or several.' },
    purchases: { name: 'Purchase', hint: 'A payment to a supplier, or money that they paid back.' },
    recorded: {
      name: 'Already in the books',
      hint: 'This money was entered earlier, so it is not booked again.',
    },
    transfer: {
      name: 'Transfer between accounts',
      hint: 'Money moved between the company’s accounts in lei. The books do not change.',
    },
    leftOut: {
      name: 'Left out',
      hint: 'Nothing is booked. For what you have already entered another way.',
    },
  },
  row: {
    title: 'Bank row',
    kind: 'What it is',
    noProposal: 'No match was found.',
    possibleRepeat: 'possible repeat',
    mayRepeat:
      'Another statement has this amount at about this date. If it is the same payment, choose “Left out”.',
    locked: 'The books are locked on this date. The accountant can unlock them in Settings.',
    leftToShare: 'Left to assign: {{amount}}',
    surplus: 'The other {{amount}} is overpaid',
    withSurplus: 'overpaid',
    search: 'Search by number or name',
    noPapers: 'No other unpaid invoices were found.',
    reopen: 'Reopen this row',
    reopenHint: 'A mistake? Open the record and reverse it, then reopen this row.',
  },
  remove: {
    label: 'Delete the statement',
    question: 'Delete this statement?',
    hint: 'The books do not change, and the file can be imported again.',
  },
  audit: {
    add: 'Imported a bank statement',
    bookSure: 'Confirmed a statement’s sure matches',
    bookRow: 'Confirmed a statement row',
    reopenRow: 'Reopened a statement row',
    remove: 'Deleted a bank statement',
  },
};

export const statementsErrors: Record<StatementsError, string> = {
  alreadyDone: 'This row has already been confirmed.',
  badEntry:
    'The statement has a date or an amount that cannot be read: “{{value}}”. Download it again.',
  cutShort:
    'The MT940 statement is incomplete: it lacks its opening or closing balance. Download it again.',
  doesNotFit: 'This choice does not fit the row’s amount or direction.',
  entryTaken: 'That entry is already tied to another bank row.',
  feeUnclear:
    'It is unclear whether the debit on line {{line}} includes its fee. Export the statement with its balance column, or as MT940.',
  foreignCurrency: 'This row is in {{currency}} and is not booked: the books are in lei.',
  hasDoneRows: 'A statement with confirmed rows cannot be deleted.',
  noAmount: 'The payment on line {{line}} has no amount.',
  noRows: 'The statement has no rows.',
  notAStatement: 'This XML file is not a CAMT.053 statement.',
  proposalsChanged:
    'The books changed meanwhile, and the proposals were redone. Check them and confirm again.',
  secondAccount:
    'Another account’s statement begins on line {{line}}. Download a file for each account.',
  sheetsOverlap: 'The same row is on two of the file’s sheets. Delete the sheet that is a copy.',
  tooManyRows: 'The statement has over {{max}} rows. Download it in shorter periods.',
  unknownCurrency: 'The value “{{value}}” on line {{line}} is not a currency code such as RON.',
};
