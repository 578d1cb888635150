import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import { worksInItsFirm } from '../../../src/domain/companies/access';
import type { Instant } from '../../../src/domain/dates/days';
import { FIRM_INVITATION_KINDS, type OpenInvitation } from '../../../src/domain/firms/invitation';
import { isAdmin, mayInvite, type Teammate } from '../../../src/domain/firms/team';
import { profilesOf } from '../companies/people';
import { accountantsOf } from '../core/belonging';
import type { Handler } from '../core/context';
import { db, recordsOf } from '../core/firestore';
import { type Invitation, invitationsWith, isOpen } from './invitations';
import { readOwnFirm, readStanding } from './rights';

const READ_ONLY = { readOnly: true } as const;

function teammatesOf(profiles: Profile[]): Teammate[] {
  return profiles
    .map(({ id, displayName, email }) => ({ id, displayName, email }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName, 'ro'));
}

async function readOpen(
  tx: Transaction,
  query: Query<Invitation>,
  now: Instant,
): Promise<OpenInvitation[]> {
  return recordsOf(await tx.get(query))
    .filter(invitation => isOpen(invitation, now))
    .map(({ id, kind, codeEnding, expiresAt }) => ({ id, kind, codeEnding, expiresAt }))
    .sort((a, b) => b.expiresAt - a.expiresAt);
}

export const firmTeam: Handler<'firms', 'firmTeam'> = (_, { userId, now }) =>
  db.runTransaction(async tx => {
    const firm = await readOwnFirm(tx, userId);
    const toFirm = invitationsWith('firmId', firm.id).where('kind', 'in', FIRM_INVITATION_KINDS);
    return {
      firm,
      accountants: teammatesOf(recordsOf(await tx.get(accountantsOf(firm.id)))),
      invitations: isAdmin(userId, firm) ? await readOpen(tx, toFirm, now) : [],
    };
  }, READ_ONLY);

export const companyTeam: Handler<'firms', 'companyTeam'> = (_, { userId, company, now }) =>
  db.runTransaction(async tx => {
    const [standing, people] = await Promise.all([
      readStanding({ tx, userId, company }),
      profilesOf(company),
    ]);
    return {
      firm: standing.firm,
      members: teammatesOf(people.filter(({ id }) => company.memberUserIds.includes(id))),
      accountants: teammatesOf(people.filter(profile => worksInItsFirm(profile, company))),
      invitations: mayInvite(standing)
        ? await readOpen(tx, invitationsWith('companyId', company.id), now)
        : [],
    };
  }, READ_ONLY);
