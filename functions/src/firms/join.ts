import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import { canOpen } from '../../../src/domain/companies/access';
import type { Instant } from '../../../src/domain/dates/days';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Context, Handler } from '../core/context';
import { companies, db, found, users } from '../core/firestore';
import { auditOf } from '../core/once';
import { leaveFirm } from './accountants';
import { type Invitation, invitationFor } from './invitations';
import { countTry, readInvitation } from './redeem';
import { readOwnFirm } from './rights';
import { draftsBy, handOverStranded } from './strandedDrafts';

export const preview: Handler<'firms', 'preview'> = async ({ code }, context) => {
  await countTry(code, context);
  return db.runTransaction(async tx => {
    const { invitation, host } = await readInvitation(tx, code, context.now);
    const inviter = found(await tx.get(users.doc(invitation.invitedBy)));
    return {
      kind: invitation.kind,
      name: host.name,
      fiscalCode: host.fiscalCode,
      inviterName: inviter.displayName,
    };
  });
};

async function joinCompany(
  tx: Transaction,
  profile: Profile,
  companyId: string,
  now: Instant,
): Promise<void> {
  const company = found(await tx.get(companies.doc(companyId)));
  // This also stops an accountant from getting a membership that would outlast their firm's.
  if (canOpen(profile, company)) {
    throw new AppError('firms.alreadyInside', { name: company.name });
  }
  tx.update(companies.doc(companyId), { memberUserIds: FieldValue.arrayUnion(profile.id) });
  const line = auditOf(companyId).doc();
  tx.create(line, {
    id: line.id,
    userId: profile.id,
    action: 'firms.join',
    subject: null,
    label: '',
    at: now,
  });
}

async function joinFirm(
  tx: Transaction,
  profile: Profile,
  firm: { id: string; name: string },
): Promise<void> {
  if (profile.firmId === firm.id) {
    throw new AppError('firms.alreadyInside', { name: firm.name });
  }
  if (profile.firmId) {
    await leaveFirm(tx, profile.id, await readOwnFirm(tx, profile.id));
  }
  tx.update(users.doc(profile.id), { role: 'accountant', firmId: firm.id });
}

async function spend(tx: Transaction, code: string, { userId, now }: Context): Promise<Invitation> {
  // A repeat after a lost reply gets the same answer, and lets nobody back in.
  const earlier = (await tx.get(invitationFor(code))).data();
  if (earlier?.usedBy === userId) {
    return earlier;
  }
  const { invitation, host } = await readInvitation(tx, code, now);
  const profile = found(await tx.get(users.doc(userId)));
  if (invitation.kind === 'member') {
    await joinCompany(tx, profile, host.id, now);
  } else if (invitation.kind === 'accountant') {
    await joinFirm(tx, profile, host);
  } else {
    throw new AppError('firms.unknownCode');
  }
  tx.update(invitationFor(code), { usedBy: userId });
  return invitation;
}

export const join: Handler<'firms', 'join'> = async ({ code }, context) => {
  await countTry(code, context);
  const invitation = await db.runTransaction(tx => spend(tx, code, context));
  await handOverStranded(draftsBy(context.userId));
  return { companyId: invitation.kind === 'member' ? invitation.companyId : null };
};
