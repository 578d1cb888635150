import type { ImportsError } from '../../domain/imports/errors';
import type { imports as romanian } from '../ro/imports';
import type { Translation } from '../Translation';

export const imports: Translation<typeof romanian> = {
  title: 'Moving in',
  formats: 'From CSV or XLSX',
  intro:
    'Pick a CSV or XLSX file, exported from another program or typed by you. You see every row before anything is saved.',
  needed: 'Columns needed',
  optional: 'Optional columns',
  limits: 'Columns can be in any order. At most {{rows}} rows and {{megabytes}} MB.',
  pick: 'Pick the file',
  pickAnother: 'Pick another file',
  line: 'Line {{line}}',
  unnamed: 'No name',
  refused_one: 'One row is refused. Correct it and import the file again: nothing is added twice.',
  refused_other:
    '{{count}} rows are refused. Correct them and import the file again: nothing is added twice.',
  filters: { new: 'New', refused: 'Refused', known: 'Already here' },
  verdicts: { new: 'New', refused: 'Refused', known: 'Already here' },
  customers: {
    title: 'Import customers',
    needed: 'Name, Fiscal code',
    neededHint: 'A row with no fiscal code is a private person.',
    optional: 'Registration number, Address, City, County, VAT payer, IBAN, E-mail',
    optionalHint: 'Without the VAT column, the payers are those whose code starts with RO.',
    add_one: 'Add one customer',
    add_other: 'Add {{count}} customers',
    added_one: 'One customer was added.',
    added_other: '{{count}} customers were added.',
  },
  employees: {
    title: 'Import employees',
    needed: 'Name, CNP, Job title, Hire date, Gross salary',
    neededHint: 'The first name can have a column of its own.',
    optional:
      'Hours per day, Vacation days, Main job, Dependants, School children, Meal ticket, Contract number, Last day, ID card, Address, IBAN',
    optionalHint: 'Without them: full time, main job and 20 days of vacation.',
    add_one: 'Add one employee',
    add_other: 'Add {{count}} employees',
    added_one: 'One employee was added.',
    added_other: '{{count}} employees were added.',
  },
  audit: { customers: 'Imported customers', employees: 'Imported employees' },
};

export const importsErrors: Record<ImportsError, string> = {
  ambiguousAmount:
    'The amount “{{value}}” on line {{line}} can be read in two ways. Write it with two decimals.',
  ambiguousDate:
    'In the date “{{value}}” on line {{line}}, either number could be the month. Write the dates like 2027-03-31.',
  badAmount: 'The value “{{value}}” on line {{line}} is not an amount with at most two decimals.',
  badDate: 'The value “{{value}}” on line {{line}} is not a date.',
  badWorkload: 'In place of “{{value}}”, write the number of hours a day.',
  brokenXml: 'The XML file is incomplete or damaged. Download it again.',
  brokenZip: 'The file is incomplete, damaged or protected by a password. Download it again.',
  emptyFile: 'The file is empty.',
  fileTooLarge: 'The file is larger than {{max}} MB.',
  missingColumns: 'The header lacks these columns: {{columns}}.',
  noDate: 'Line {{line}} has no date.',
  noRows: 'The file has no rows under its header.',
  notATable:
    'The file cannot be read as a table. In place of PDF or XLS, use CSV or XLSX with no password.',
  notUtf8:
    'The file is not UTF-8 text. Save it with that encoding; in Excel, choose “CSV UTF-8” or XLSX.',
  notYesOrNo: 'In place of “{{value}}”, write yes or no.',
  repeatedRow: 'It is already in the file, on line {{line}}.',
  rowTooWide:
    'Line {{line}} has more values than the header. Put quotation marks around values that contain the separator.',
  tableTooLarge: 'The file is over {{lines}} lines or {{columns}} columns.',
  tooManyRows: 'The list has over {{max}} rows. Split it into several files.',
  unclosedQuote: 'A quotation mark on line {{line}} is never closed.',
  unknownCounty: '“{{value}}” is not a county.',
  unpacksTooLarge: 'Unpacked, the file is over {{max}} MB or {{files}} files.',
  xmlDoctype: 'The file has a DOCTYPE declaration, which is not accepted.',
  xmlTooLarge: 'The XML file has too many elements to be read.',
};
