import type { CompaniesError } from '../../domain/companies/errors';

export const companies = {
  title: 'Firmele tale',
  search: 'Caută după nume sau cod fiscal',
  add: 'Adaugă o firmă',
  addFirst: 'Adaugă prima ta firmă',
  addFirstHint: 'Începi cu codul fiscal, iar noi completăm ce găsim în registru.',
  open: 'Deschisă',
  newCompany: 'Firmă nouă',
  save: 'Adaugă firma',
  fiscalCode: 'Cod fiscal',
  name: 'Denumire',
  formerMember: 'Utilizator anonimizat',
  audit: {
    create: 'A adăugat firma',
  },
};

export const companiesErrors: Record<CompaniesError, string> = {
  alreadyAdded: 'Ai deja o firmă cu acest cod fiscal: {{name}}.',
  dateBeforeLast:
    'Ultimul document din seria {{series}} este din {{date}}. Alege acea dată sau una ulterioară.',
  unknownSeries: 'Seria {{series}} nu există pentru acest tip de document.',
};
