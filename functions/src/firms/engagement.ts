import { AppError } from '../../../src/domain/errors/AppError';
import { mayBringToFirm, mayPartWays } from '../../../src/domain/firms/team';
import { clientsOf } from '../core/belonging';
import type { Handler } from '../core/context';
import { companies } from '../core/firestore';
import { type Change, once } from '../core/once';
import { invitationFor, invitationsWith, revokeAll } from './invitations';
import { countTry, readInvitation } from './redeem';
import { allowIf, readStanding } from './rights';
import { draftsIn, handOverStranded } from './strandedDrafts';

/** Somebody else invites to the company from now on, so its open invitations end. */
async function moveCompany({ tx, company }: Change, firmId: string | null): Promise<void> {
  revokeAll(tx, await tx.get(invitationsWith('companyId', company.id)));
  tx.update(companies.doc(company.id), { firmId });
}

export const bringCompany: Handler<'firms', 'bringCompany'> = async (input, context) => {
  await countTry(input.code, context);
  return once(input, context, async change => {
    const { tx, company, userId, now } = change;
    allowIf(mayBringToFirm(userId, company));
    const { invitation, host: firm } = await readInvitation(tx, input.code, now);
    if (invitation.kind !== 'company') {
      throw new AppError('firms.unknownCode');
    }
    const twins = await tx.get(
      clientsOf(firm.id).where('fiscalCode', '==', company.fiscalCode).limit(1),
    );
    if (!twins.empty) {
      throw new AppError('firms.alreadyClient', { name: firm.name });
    }
    await moveCompany(change, firm.id);
    tx.update(invitationFor(input.code), { usedBy: userId });
    return { subject: null, label: firm.name };
  });
};

export const partWays: Handler<'firms', 'partWays'> = async (input, context) => {
  await once(input, context, async change => {
    const standing = await readStanding(change);
    allowIf(standing.firm !== null && mayPartWays(standing));
    await moveCompany(change, null);
    return { subject: null, label: standing.firm.name };
  });
  await handOverStranded(draftsIn(input.companyId));
};
