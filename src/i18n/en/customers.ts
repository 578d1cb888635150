import type { CustomersError } from '../../domain/customers/errors';
import type { customers as romanian } from '../ro/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof romanian> = {};

export const customersErrors: Record<CustomersError, string> = {};
