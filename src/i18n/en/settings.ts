import type { settings as romanian } from '../ro/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof romanian> = {
  title: 'Settings',
  editName: 'Change your name',
  nameHint: 'This is how colleagues and clients see you.',
  together: 'Working together',
  joinHint: 'Join a company or a firm',
  language: 'Language',
  notifications: 'Notifications',
  account: 'Account',
  noAudit: 'Every change to the company’s books appears here.',
  rows: {
    CompanySettings: { title: 'Company details', hint: 'Address, bank accounts and series' },
    Members: { title: 'Members and access', hint: 'Who works in the company, and invitations' },
    BooksLock: {
      title: 'Locking the books',
      hint: 'Stops entries in months already filed',
    },
    Export: { title: 'Export', hint: 'A month’s journals, SAGA files or all records' },
    Audit: { title: 'Audit trail', hint: 'Who changed what, and when' },
    CompanyCheck: { title: 'Check a company', hint: 'A partner’s details, by fiscal code' },
  },
  kinds: {
    issue_fiscal: {
      title: 'Proformas to invoice',
      hint: '3 days after a proforma with no invoice',
    },
    receipt: { title: 'Receipts', hint: 'When an invoice is paid' },
    overdue: { title: 'Overdue invoices', hint: 'When an invoice passes its due date' },
    mention: { title: 'Mentions', hint: 'When someone mentions you in the feed' },
  },
  signOut: {
    question: 'Sign out?',
    means: 'The copies saved on this phone are removed. Your data stays in your account.',
    unsent_one:
      'One message, draft or document has not been sent yet. It stays only on this phone, and goes when you sign in again.',
    unsent_other:
      '{{count}} messages, drafts or documents have not been sent yet. They stay only on this phone, and go when you sign in again.',
  },
  deletion: {
    title: 'Deleting your account',
    intro:
      'After you send the request, you have {{days}} days to withdraw it. Then your account and personal data are deleted for good.',
    goes: 'What goes',
    stays: 'What the law keeps',
    items: {
      account: {
        title: 'Your account and profile',
        hint: 'Name, e-mail, notifications, the invitations you sent and access to companies',
      },
      messages: { title: 'What you wrote in feeds', hint: 'Your messages, comments and reactions' },
      drafts: {
        title: 'Your drafts and templates',
        hint: 'Including templates shared with the community',
      },
      books: {
        title: 'The companies’ books',
        hint: 'Invoices, receipts, documents and staff records stay unchanged, with all that is written in them',
      },
      trail: { title: 'The audit trail', hint: 'It shows you as an anonymised user' },
    },
    fates: {
      companyStays: 'The company stays with its firm, which can name another owner.',
      companyPasses:
        '{{heirName}} becomes the company’s owner. You can name someone else in Members and access.',
      companyCloses:
        'Nobody will be able to open the company again. Save its papers or invite someone first.',
      firmPasses: '{{heirName}} becomes the firm’s admin. You can name someone else in My firm.',
      firmCloses:
        'The firm closes. Each company stays with its owner or its longest-standing member; nobody will be able to open those with no members.',
    },
    request: 'Ask to delete the account',
    confirmTitle: 'Confirm that it is you',
    confirmIntro: 'Type the password of {{email}}.',
    send: 'Send the request',
    pending: 'Your account is to be deleted',
    pendingUntil:
      'You can withdraw the request up to and including {{date}}. The night after, the account is deleted for good.',
    withdraw: 'Withdraw the request',
    withdrawn: 'The request is withdrawn. Your account stays.',
  },
};
