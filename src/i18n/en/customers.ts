import type { CustomersError } from '../../domain/customers/errors';
import type { customers as romanian } from '../ro/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof romanian> = {
  customer: 'Customer',
  choose: 'Choose the customer',
  search: 'Search by name, code or town',
  archivedOnes: 'Archived',
  add: 'New customer',
  edit: 'Edit customer',
  save: 'Save customer',
  none: 'No customers yet',
  noneHint: 'Add a customer once, then just choose them on each invoice.',
  noneArchived: 'You have no archived customers.',
  noMatch: 'No customer matches the search.',
  addFirst: 'Add the first customer',
  company: 'Company',
  person: 'Private person',
  contact: 'Contact and payment',
  optional: 'optional',
  email: 'E-mail',
  iban: 'IBAN',
  toCollect: 'To collect',
  toRefund: 'To refund',
  newInvoice: 'New invoice',
  isArchived: 'This customer is archived and cannot be chosen on new invoices.',
  archiveHint: 'Leaves the lists; invoices and statement stay.',
  restore: 'Restore from the archive',
  incompleteAddress: 'A fiscal invoice needs the county, town and street.',
  completeAddress: 'Complete the address',
  remove: {
    title: 'Delete the customer?',
    message: '{{name}} will be deleted for good.',
    done: 'The customer was deleted.',
  },
  statement: {
    title: 'Statement',
    empty: 'This customer’s invoices and receipts will appear here.',
    balance: 'Balance {{amount}}',
  },
  reminder: {
    send: 'Send a payment reminder',
    greeting: 'Hello,',
    intro: 'Our records show that on {{date}} {{customer}} has yet to pay:',
    due: 'invoice {{number}} of {{date}}: {{amount}}, due on {{dueDate}}',
    overdue: 'invoice {{number}} of {{date}}: {{amount}}, overdue (due on {{dueDate}})',
    others: 'There are also older invoices, which did not fit in this message.',
    total: 'Total to pay: {{amount}}',
    payInto: 'You can pay into:',
    closing: 'If you have paid in the meantime, please ignore this message. Thank you!',
  },
  audit: {
    create: 'Added the customer',
    update: 'Edited the customer',
    archive: 'Archived the customer',
    restore: 'Restored the customer',
    remove: 'Deleted the customer',
  },
};

export const customersErrors: Record<CustomersError, string> = {
  alreadyAdded: 'You already have a customer with this fiscal code: {{name}}.',
  alreadyArchived: '{{name}} has this fiscal code. Look among your archived customers.',
  hasInvoices: 'A customer with invoices cannot be deleted. You can archive them.',
  nothingUnpaid: 'This customer has no unpaid invoices.',
  vatPayerNeedsCode: 'A VAT payer needs a fiscal code.',
};
