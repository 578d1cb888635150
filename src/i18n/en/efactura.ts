import type { EfacturaError } from '../../domain/efactura/errors';
import type { efactura as romanian } from '../ro/efactura';
import type { Translation } from '../Translation';

export const efactura: Translation<typeof romanian> = {};

export const efacturaErrors: Record<EfacturaError, string> = {};
