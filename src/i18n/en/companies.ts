import type { CompaniesError } from '../../domain/companies/errors';
import type { companies as romanian } from '../ro/companies';
import type { Translation } from '../Translation';

export const companies: Translation<typeof romanian> = {};

export const companiesErrors: Record<CompaniesError, string> = {
  alreadyAdded: 'You already have a company with this fiscal code: {{name}}.',
  dateBeforeLast:
    'The last paper in series {{series}} is dated {{date}}. Choose that date or a later one.',
  unknownSeries: 'There is no series {{series}} for this kind of paper.',
};
