import type * as romanian from '../ro/templatesFields';
import type { Translation } from '../Translation';

export const groups: Translation<typeof romanian.groups> = {
  employee: {
    name: 'Employee',
    hint: 'Filled in from the employee’s file.',
  },
  company: {
    name: 'Company',
    hint: 'Filled in from the company’s details. The representative is asked for once.',
  },
  document: {
    name: 'Document',
    hint: 'The number and the date are given on issue.',
  },
  period: {
    name: 'Period',
    hint: 'You pick the dates when you generate the document, and the working days are counted.',
  },
  income: {
    name: 'Income',
    hint: 'Filled in from closed payrolls.',
  },
  details: {
    name: 'Other details',
    hint: 'Asked for when you generate the document.',
  },
  own: {
    name: 'Your own',
    hint: 'Name it, and its value is asked for when you generate the document.',
  },
};

export const placeholders: Translation<typeof romanian.placeholders> = {
  employee: {
    name: 'Employee’s name',
    salutation: 'Mr / Ms',
    nationalId: 'CNP',
    idCard: 'ID card',
    address: 'Home address',
    birthDate: 'Date of birth',
    iban: 'Employee’s IBAN',
    jobTitle: 'Job title',
    standing: 'Is / was employed',
    period: 'Period worked',
    contractNumber: 'Contract number',
    hireDate: 'Hire date',
    lastDay: 'Last day of the contract',
    grossSalary: 'Gross salary',
    hoursPerDay: 'Hours a day',
    seniority: 'Length of service',
    absences: 'Days absent or on unpaid leave',
    history: 'Contract history',
    vacationDaysLeft: 'Vacation days left',
    sickDays12: 'Sick days in 12 months',
    sickDays24: 'Sick days in 24 months',
    sickNotes: 'Sick notes',
  },
  company: {
    name: 'Company name',
    fiscalCode: 'Fiscal code',
    regNumber: 'Trade register number',
    address: 'Company address',
    representative: 'Legal representative’s name',
  },
  document: {
    number: 'Document number',
    date: 'Document date',
    purpose: 'What it is for',
  },
  period: {
    from: 'First day',
    to: 'Last day',
    workingDays: 'Working days',
  },
  income: {
    period: 'Income period',
    months: 'Income by month',
    gross: 'Gross income',
    mealTickets: 'Meal tickets',
    contributions: 'Contributions withheld',
    deductions: 'Personal deductions',
    tax: 'Tax withheld',
    net: 'Net income',
  },
  details: {
    effectiveDate: 'Effective date',
    newSalary: 'New gross salary',
    reason: 'Reason',
    legalBasis: 'Article of the Labour Code',
    noticeDays: 'Days of notice',
    destination: 'Destination',
    travelPurpose: 'Purpose of the trip',
    transport: 'Means of transport',
    advance: 'Advance',
    institution: 'Institution',
    powers: 'Powers granted',
    goods: 'Goods handed over',
  },
};
