import { canOpen, isAccountantOf } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import { AppError } from '../../../src/domain/errors/AppError';
import { companies, db, users } from './firestore';
import { readBoth } from './readBoth';

export interface OpenedCompany {
  company: Company;
  isAccountant: boolean;
}

/** Refuses a company that does not exist just as one that is not the user's. */
export async function openCompany(userId: string, companyId: string): Promise<OpenedCompany> {
  const [userDocument, companyDocument] = await readBoth(
    db,
    users.doc(userId),
    companies.doc(companyId),
  );
  const profile = userDocument.data();
  const company = companyDocument.data();
  if (!profile || !company || !canOpen(profile, company)) {
    throw new AppError('common.forbidden');
  }
  return { company, isAccountant: isAccountantOf(profile, company) };
}
