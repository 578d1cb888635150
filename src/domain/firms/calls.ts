import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { codeSchema } from './code';
import { firmIdentitySchema } from './firm';
import { FIRM_INVITATION_KINDS, type InvitationPreview, type NewInvitation } from './invitation';
import type { CompanyTeam, FirmTeam } from './team';

const code = { code: codeSchema };
const person = { userId: idSchema };

export const firmsCalls = {
  create: { access: 'user', input: firmIdentitySchema, output: z.void() },
  firmTeam: { access: 'user', input: z.object({}), output: z.custom<FirmTeam>() },
  setAdmin: {
    access: 'user',
    input: z.object({ ...person, isAdmin: z.boolean() }),
    output: z.void(),
  },
  removeAccountant: { access: 'user', input: z.object(person), output: z.void() },

  companyTeam: { access: 'member', input: companyQuery, output: z.custom<CompanyTeam>() },
  removeMember: { access: 'member', input: companyChange.extend(person), output: z.void() },
  nameOwner: { access: 'member', input: companyChange.extend(person), output: z.void() },
  bringCompany: { access: 'member', input: companyChange.extend(code), output: z.void() },
  partWays: { access: 'member', input: companyChange, output: z.void() },

  inviteToFirm: {
    access: 'user',
    input: z.object({ kind: z.enum(FIRM_INVITATION_KINDS) }),
    output: z.custom<NewInvitation>(),
  },
  // Not a change, since the audit trail keeps a change's reply where every member can read it.
  inviteMember: { access: 'member', input: companyQuery, output: z.custom<NewInvitation>() },
  revoke: { access: 'user', input: z.object({ invitationId: idSchema }), output: z.void() },
  preview: { access: 'user', input: z.object(code), output: z.custom<InvitationPreview>() },
  join: { access: 'user', input: z.object(code), output: z.custom<{ companyId: string | null }>() },
} satisfies CallGroup;
