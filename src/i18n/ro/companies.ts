import type { CompaniesError } from '../../domain/companies/errors';

export const companies = {};

export const companiesErrors: Record<CompaniesError, string> = {};
