export type CompaniesError = never;
