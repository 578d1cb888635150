import type { Profile } from '../account/profile';
import type { Company } from '../companies/company';
import { dayInBucharest } from '../dates/bucharest';
import { addDays, type Day, type Instant } from '../dates/days';

export const DAYS_TO_WITHDRAW = 7;

/** Its id is its user's. */
export interface DeletionRequest {
  id: string;
  userId: string;
  createdAt: Instant;
  status: 'pending' | 'done';
  /** Once the job has started, the request can no longer be withdrawn. */
  startedAt: Instant | null;
}

/** What becomes of a company that the user owns, or of a firm whose last admin they are. */
export interface DeletionEffect {
  id: string;
  name: string;
  fate: 'companyStays' | 'companyPasses' | 'companyCloses' | 'firmPasses' | 'firmCloses';
  heirName: string | null;
}

/** The job carries the request out in the night after this day. */
export function lastDayToWithdraw(requestedAt: Instant): Day {
  return addDays(dayInBucharest(requestedAt), DAYS_TO_WITHDRAW);
}

type Holders = Pick<Company, 'firmId' | 'ownerUserId' | 'memberUserIds'>;

/** A company left with neither firm nor owner passes to its longest-standing member. */
export function holdersWithout(userId: string, company: Holders): Holders {
  const { firmId } = company;
  const memberUserIds = company.memberUserIds.filter(id => id !== userId);
  const owner = company.ownerUserId === userId ? null : company.ownerUserId;
  const heir = firmId === null ? memberUserIds[0] : null;
  return { firmId, memberUserIds, ownerUserId: owner ?? heir ?? null };
}

/** A firm left with no admin passes to the colleague with the oldest account. */
export function nextAdmin(userId: string, accountants: Profile[]): Profile | undefined {
  return accountants.filter(({ id }) => id !== userId).sort((a, b) => a.createdAt - b.createdAt)[0];
}
