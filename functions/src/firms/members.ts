import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors/AppError';
import { mayNameOwner, mayRemove } from '../../../src/domain/firms/team';
import type { Handler } from '../core/context';
import { companies } from '../core/firestore';
import { once } from '../core/once';
import { invitationsWith, revokeAll } from './invitations';
import { allowIf, readStanding } from './rights';
import { draftsBy, handOverStranded } from './strandedDrafts';

/** The audit trail holds nobody's name. */
const UNNAMED = { subject: null, label: '' };

export const removeMember: Handler<'firms', 'removeMember'> = async (input, context) => {
  await once(input, context, async change => {
    const { tx, company } = change;
    if (input.userId === company.ownerUserId) {
      throw new AppError('firms.ownerStays');
    }
    allowIf(company.memberUserIds.includes(input.userId));
    allowIf(mayRemove(await readStanding(change), input.userId));
    tx.update(companies.doc(company.id), { memberUserIds: FieldValue.arrayRemove(input.userId) });
    return UNNAMED;
  });
  await handOverStranded(draftsBy(input.userId));
};

export const nameOwner: Handler<'firms', 'nameOwner'> = (input, context) =>
  once(input, context, async change => {
    const { tx, company } = change;
    allowIf(company.memberUserIds.includes(input.userId));
    allowIf(mayNameOwner(await readStanding(change)));
    // With no firm, the open invitations are the former owner's.
    if (company.firmId === null) {
      revokeAll(tx, await tx.get(invitationsWith('companyId', company.id)));
    }
    tx.update(companies.doc(company.id), { ownerUserId: input.userId });
    return UNNAMED;
  });
