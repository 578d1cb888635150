import type { Profile } from '../../../src/domain/account/profile';
import { worksInItsFirm } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import { accountantsOf } from '../core/belonging';
import type { Handler } from '../core/context';
import { recordsOf, users } from '../core/firestore';
import { recordsNamed } from '../core/readAll';

/** Everyone who can open the company: its members, then its firm's accountants. */
export async function profilesOf({ memberUserIds, firmId }: Company): Promise<Profile[]> {
  const members = await recordsNamed(users, memberUserIds);
  const accountants = firmId ? recordsOf(await accountantsOf(firmId).get()) : [];
  return [...members, ...accountants.filter(accountant => !memberUserIds.includes(accountant.id))];
}

export const people: Handler<'companies', 'people'> = async (_, { company }) =>
  (await profilesOf(company)).map(profile => ({
    id: profile.id,
    displayName: profile.displayName,
    isAccountant: worksInItsFirm(profile, company),
  }));
