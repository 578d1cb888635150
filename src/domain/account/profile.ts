import type { Instant } from '../dates/days';
import type { NotificationKind } from '../notifications/kinds';
import type { Language } from '../text/language';
import { requiredText } from '../text/schemas';

export const ROLES = ['entrepreneur', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

export const displayNameSchema = requiredText(80);

/** Who is signed in, before their profile is known. */
export interface User {
  id: string;
  email: string;
}

export interface Profile extends User {
  displayName: string;
  role: Role;
  /** The firm that an accountant works in. Clients never have one. */
  firmId: string | null;
  language: Language;
  mutedKinds: NotificationKind[];
  createdAt: Instant;
}
