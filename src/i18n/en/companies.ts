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
  newCompany: 'New company',
  save: 'Add the company',
  fiscalCode: 'Fiscal code',
  name: 'Name',
  formerMember: 'Anonymised user',
  audit: {
    create: 'Added the company',
  },
};

export const companiesErrors: Record<CompaniesError, string> = {
  alreadyAdded: 'You already have a company with this fiscal code: {{name}}.',
  dateBeforeLast:
    'The last paper in series {{series}} is dated {{date}}. Choose that date or a later one.',
  unknownSeries: 'There is no series {{series}} for this kind of paper.',
};
