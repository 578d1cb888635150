import type { Profile } from '../../../src/domain/account/profile';
import { canOpen } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import { type Naming, peopleIn } from '../../../src/domain/feed/post';
import { namesOf } from '../companies/names';
import { companies } from '../core/firestore';
import { recordsNamed } from '../core/readAll';

/** Those of the companies that the user can open now, by id. */
export async function companiesOpenTo(
  profile: Profile,
  companyIds: string[],
): Promise<Map<string, Company>> {
  const named = await recordsNamed(companies, companyIds);
  return new Map(named.filter(each => canOpen(profile, each)).map(each => [each.id, each]));
}

export function namesIn(company: Company, writing: Naming): Promise<Record<string, string>> {
  return namesOf(company, peopleIn([writing]));
}
