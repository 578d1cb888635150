export type CustomersError = never;
