import { FieldPath } from 'firebase-admin/firestore';
import { canOpen } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import type { Handler } from '../core/context';
import { acrossCompanies, companies, companyIdOf, users } from '../core/firestore';
import { auditOf } from '../core/once';
import { recordsNamed } from '../core/readAll';

/** Whether the user changed or wrote anything in the company. */
async function leftTrace(userId: string, companyId: string): Promise<boolean> {
  // In the order of their paths, a company's records come straight after the company.
  const writings = ['posts', 'comments', 'reactions'].map(name =>
    acrossCompanies(name)
      .where('authorId', '==', userId)
      .orderBy(FieldPath.documentId())
      .startAfter(companies.doc(companyId)),
  );
  const traces = [auditOf(companyId).where('userId', '==', userId), ...writings];
  const firsts = await Promise.all(traces.map(query => query.limit(1).get()));
  return firsts.some(({ docs }) => docs.some(({ ref }) => companyIdOf(ref) === companyId));
}

/** Leaving a company hides nobody from its records, but knowing a stranger's id tells nothing. */
export async function namesOf(
  company: Company,
  userIds: string[],
): Promise<Record<string, string>> {
  const profiles = await recordsNamed(users, userIds);
  const areKnown = await Promise.all(
    profiles.map(profile => canOpen(profile, company) || leftTrace(profile.id, company.id)),
  );
  const known = profiles.filter((_, index) => areKnown[index]);
  return Object.fromEntries(known.map(({ id, displayName }) => [id, displayName]));
}

export const names: Handler<'companies', 'names'> = ({ userIds }, { company }) =>
  namesOf(company, userIds);
