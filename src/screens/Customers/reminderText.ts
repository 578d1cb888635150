import type { TFunction } from 'i18next';
import type { Company } from '../../domain/companies/company';
import type { Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import { formatIban } from '../../domain/identifiers/iban';
import type { Invoice } from '../../domain/invoices/invoice';
import { isOverdue } from '../../domain/invoices/state';
import { formatLei, sumOf } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';

export const MAX_REMINDED = 100;

interface Reminder {
  company: Company;
  customerName: string;
  /** The unpaid ones, newest first. */
  invoices: Invoice[];
  today: Day;
}

function invoiceLine(t: TFunction, invoice: Invoice, today: Day): string {
  return t(`customers.reminder.${isOverdue(invoice, today) ? 'overdue' : 'due'}`, {
    number: invoice.fullNumber,
    date: formatDay(invoice.issueDate),
    amount: formatLei(invoice.balance),
    dueDate: formatDay(invoice.dueDate),
  });
}

export function reminderText(t: TFunction, reminder: Reminder): string {
  const { company, customerName, invoices, today } = reminder;
  const listed = invoices.slice(0, MAX_REMINDED).reverse();
  const amount = formatLei(sumOf(listed, invoice => invoice.balance));
  const accounts = company.bankAccounts.map(({ iban, bank }) => dotted(formatIban(iban), bank));
  const paragraphs = [
    t('customers.reminder.greeting'),
    t('customers.reminder.intro', { customer: customerName, date: formatDay(today) }),
    listed.map(invoice => `• ${invoiceLine(t, invoice, today)}`).join('\n'),
    t('customers.reminder.total', { amount }),
    invoices.length > listed.length && t('customers.reminder.others'),
    accounts.length > 0 && [t('customers.reminder.payInto'), ...accounts].join('\n'),
    t('customers.reminder.closing'),
    company.name,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
