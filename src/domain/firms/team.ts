import type { Profile } from '../account/profile';
import type { Company } from '../companies/company';
import type { Firm } from './firm';
import type { OpenInvitation } from './invitation';

export type Teammate = Pick<Profile, 'id' | 'displayName' | 'email'>;

export interface FirmTeam {
  firm: Firm;
  accountants: Teammate[];
  /** Empty for those who may not invite. */
  invitations: OpenInvitation[];
}

export interface CompanyTeam extends Omit<FirmTeam, 'firm'> {
  firm: Firm | null;
  members: Teammate[];
}

/** A user's place in a company, whose firm is `firm`. */
export interface Standing {
  userId: string;
  company: Pick<Company, 'ownerUserId'>;
  firm: Firm | null;
}

export function isAdmin(userId: string, firm: Firm | null): boolean {
  return firm !== null && firm.adminUserIds.includes(userId);
}

export function isLastAdmin(userId: string, firm: Firm): boolean {
  return isAdmin(userId, firm) && firm.adminUserIds.length === 1;
}

export function mayInvite({ userId, company, firm }: Standing): boolean {
  return firm ? isAdmin(userId, firm) : company.ownerUserId === userId;
}

/** Anyone may leave, but nobody can part an owner from their books. */
export function mayRemove(standing: Standing, memberId: string): boolean {
  return (
    memberId !== standing.company.ownerUserId &&
    (memberId === standing.userId || mayInvite(standing))
  );
}

/** A firm names the first owner of a company that it added. From then on the owner decides. */
export function mayNameOwner({ userId, company, firm }: Standing): boolean {
  return company.ownerUserId === null ? isAdmin(userId, firm) : company.ownerUserId === userId;
}

/** Either side may end the engagement, as long as there is an owner to take the books. */
export function mayPartWays({ userId, company, firm }: Standing): boolean {
  return (
    firm !== null &&
    company.ownerUserId !== null &&
    (company.ownerUserId === userId || isAdmin(userId, firm))
  );
}

export function mayBringToFirm(userId: string, company: Company): boolean {
  return company.ownerUserId === userId && company.firmId === null;
}
