import type { Handlers } from '../core/context';
import { companyRegister } from './bundled';

export const handlers: Handlers<'register'> = {
  check: ({ fiscalCode }) => companyRegister.lookUp(fiscalCode),
};
