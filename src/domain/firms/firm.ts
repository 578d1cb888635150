import type { FiscalCode } from '../identifiers/fiscalCode';

export interface Firm {
  id: string;
  name: string;
  fiscalCode: FiscalCode | null;
  adminUserIds: string[];
}
