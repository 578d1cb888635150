import type { Handlers } from '../core/context';
import { removeAccountant, setAdmin } from './accountants';
import { create } from './create';
import { bringCompany, partWays } from './engagement';
import { inviteMember, inviteToFirm, revoke } from './invite';
import { join, preview } from './join';
import { nameOwner, removeMember } from './members';
import { companyTeam, firmTeam } from './teams';

export const handlers: Handlers<'firms'> = {
  bringCompany,
  companyTeam,
  create,
  firmTeam,
  inviteMember,
  inviteToFirm,
  join,
  nameOwner,
  partWays,
  preview,
  removeAccountant,
  removeMember,
  revoke,
  setAdmin,
};
