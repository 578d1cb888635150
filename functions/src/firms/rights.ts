import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '../../../src/domain/companies/company';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Firm } from '../../../src/domain/firms/firm';
import type { Destination } from '../../../src/domain/firms/invitation';
import { isAdmin, mayInvite, type Standing } from '../../../src/domain/firms/team';
import { companies, firms, found, users } from '../core/firestore';
import type { Change } from '../core/once';

export function allowIf(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) {
    throw new AppError('common.forbidden');
  }
}

export async function readOwnFirm(tx: Transaction, userId: string): Promise<Firm> {
  const { firmId } = found(await tx.get(users.doc(userId)));
  allowIf(firmId !== null);
  return found(await tx.get(firms.doc(firmId)));
}

export async function readStanding({
  tx,
  userId,
  company,
}: Omit<Change, 'now'>): Promise<Standing> {
  const firm = company.firmId ? found(await tx.get(firms.doc(company.firmId))) : null;
  return { userId, company, firm };
}

/** The firm or company that an invitation leads to, if this user may invite people there. */
export async function readAsInviter(
  tx: Transaction,
  userId: string,
  destination: Destination,
): Promise<Firm | Company | null> {
  if (destination.kind === 'member') {
    const company = found(await tx.get(companies.doc(destination.companyId)));
    return mayInvite(await readStanding({ tx, userId, company })) ? company : null;
  }
  const firm = (await tx.get(firms.doc(destination.firmId))).data() ?? null;
  return isAdmin(userId, firm) ? firm : null;
}
