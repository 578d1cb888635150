import type { CompaniesError } from '../../domain/companies/errors';

export const companies = {};

export const companiesErrors: Record<CompaniesError, string> = {
  alreadyAdded: 'Ai deja o firmă cu acest cod fiscal: {{name}}.',
  dateBeforeLast:
    'Ultimul document din seria {{series}} este din {{date}}. Alege acea dată sau una ulterioară.',
  unknownSeries: 'Seria {{series}} nu există pentru acest tip de document.',
};
