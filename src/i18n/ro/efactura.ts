import type { EfacturaError } from '../../domain/efactura/errors';

export const efactura = {};

export const efacturaErrors: Record<EfacturaError, string> = {};
