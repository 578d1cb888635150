import type { CompaniesError } from '../../domain/companies/errors';
import type { companies as romanian } from '../ro/companies';
import type { Translation } from '../Translation';

export const companies: Translation<typeof romanian> = {};

export const companiesErrors: Record<CompaniesError, string> = {};
