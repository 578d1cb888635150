import type { Day, Instant } from '../dates/days';
import type { SearchKeys } from '../text/searchKeys';
import type { Line } from './lines';

/** Something that the company has invoiced, as it last did. The form suggests it. */
export interface Item extends Omit<Line, 'qty' | 'discountPercent'> {
  id: string;
  suppliedOn: Day;
  usedAt: Instant;
  searchKeys: SearchKeys;
}
