import type { CustomersError } from '../../domain/customers/errors';

export const customers = {};

export const customersErrors: Record<CustomersError, string> = {};
