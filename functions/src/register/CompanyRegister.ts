import type { FiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import type { RegisterAnswer } from '../../../src/domain/register/entry';

export interface CompanyRegister {
  /** Rejects with `register.unavailable` when it cannot tell whether it holds the code. */
  lookUp(fiscalCode: FiscalCode): Promise<RegisterAnswer>;
}
