import type { z } from 'zod';
import type { Day, Instant } from '../dates/days';
import { fiscalCodeSchema } from '../identifiers/schemas';
import type { Bani } from '../money/bani';
import { partySchema } from '../parties/party';

export const DEFAULT_PAYMENT_TERM_DAYS = 15;

export const companyIdentitySchema = partySchema.extend({ fiscalCode: fiscalCodeSchema });

export type CompanyIdentity = z.infer<typeof companyIdentitySchema>;

interface BankAccount {
  iban: string;
  bank: string;
}

export interface Company extends CompanyIdentity {
  id: string;
  firmId: string | null;
  ownerUserId: string | null;
  /** The company's own people. Its firm's accountants come in through `firmId`. */
  memberUserIds: string[];
  shareCapital: Bani | null;
  bankAccounts: BankAccount[];
  paymentTermDays: number;
  /** Nothing can be posted on or before this day. */
  lockedThrough: Day | null;
  createdAt: Instant;
}
