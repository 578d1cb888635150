import type { Profile } from '../account/profile';
import type { Company } from './company';

export function worksInItsFirm(profile: Profile, company: Company): boolean {
  return company.firmId !== null && company.firmId === profile.firmId;
}

/** firestore.rules holds the same rule for what phones read. */
export function canOpen(profile: Profile, company: Company): boolean {
  return company.memberUserIds.includes(profile.id) || worksInItsFirm(profile, company);
}

/** The owner of a company with no firm is their own accountant. */
export function isAccountantOf(profile: Profile, company: Company): boolean {
  return company.firmId === null
    ? company.ownerUserId === profile.id
    : worksInItsFirm(profile, company);
}
