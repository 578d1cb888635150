import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '../../../src/domain/companies/company';
import type { FiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import { clientsOf, companiesWithMember } from '../core/belonging';
import { recordsOf } from '../core/firestore';

/** The company with that code among a firm's clients or, with no firm, among the user's own. */
export async function findTwin(
  tx: Transaction,
  { firmId, userId }: { firmId: string | null; userId: string },
  fiscalCode: FiscalCode,
): Promise<Company | undefined> {
  const theirs = firmId ? clientsOf(firmId) : companiesWithMember(userId);
  return recordsOf(await tx.get(theirs.where('fiscalCode', '==', fiscalCode).limit(1)))[0];
}
