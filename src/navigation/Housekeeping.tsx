import { useEffect } from 'react';
import { useUserScope } from '../context/UserContext';
import { useCompanies } from '../hooks/useCompanies';
import { useDeletionRequest } from '../hooks/useDeletionRequest';

/** Follows what decides how long the phone may keep things, whichever screen is open. */
export function Housekeeping(): null {
  const { cache } = useUserScope();
  const { items, confirmed, hasMore } = useCompanies();
  // `clearAfterSession` reads its saved copy.
  useDeletionRequest();

  useEffect(() => {
    if (confirmed && !hasMore) {
      const open = new Set(items.map(({ id }) => id));
      cache.forgetCompanies(companyId => !open.has(companyId));
    }
  }, [items, confirmed, hasMore, cache]);

  return null;
}
