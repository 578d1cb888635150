import type { Instant } from '../dates/days';
import type { FiscalCode } from '../identifiers/fiscalCode';

export const INVITATION_LIFE_MS = 7 * 24 * 3_600_000;

/** A firm invites an `accountant` to work in it, or an owner to bring their `company`. */
export const FIRM_INVITATION_KINDS = ['accountant', 'company'] as const;

/** Where a code leads. No code makes an owner or an admin: that is a later, separate step. */
export type Destination =
  | { kind: (typeof FIRM_INVITATION_KINDS)[number]; firmId: string }
  | { kind: 'member'; companyId: string; firmId: string | null };

type InvitationKind = Destination['kind'];

/** The only time that the code itself is seen. */
export interface NewInvitation {
  kind: InvitationKind;
  /** The firm's or the company's. */
  name: string;
  code: string;
  expiresAt: Instant;
}

export interface OpenInvitation {
  id: string;
  kind: InvitationKind;
  /** Tells one invitation from another. */
  codeEnding: string;
  expiresAt: Instant;
}

/** What the holder of a code learns before agreeing. */
export interface InvitationPreview {
  kind: InvitationKind;
  name: string;
  fiscalCode: FiscalCode | null;
  inviterName: string;
}
