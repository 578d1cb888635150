import { useCallback } from 'react';
import { useToast } from '../../../components';
import type { Month } from '../../../domain/dates/months';
import { monthClosedError } from '../../../domain/hr/closedMonths';
import { useOnline } from '../../../hooks/useOnline';

/** Asked before each edit. When the server would refuse it anyway, says why at once. */
export function useMayEdit(month: Month, isClosed: boolean): () => boolean {
  const toast = useToast();
  const online = useOnline();
  return useCallback(() => {
    if (isClosed) {
      toast.failure(monthClosedError(month));
    } else if (!online) {
      toast.failure({ code: 'common.offline' });
    }
    return online && !isClosed;
  }, [toast, month, isClosed, online]);
}
