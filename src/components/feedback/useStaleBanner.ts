import { useEffect } from 'react';
import { useFeedbackStore } from './feedbackStore';

/** Raises the header's one offline banner for as long as the caller shows a saved copy. */
export function useStaleBanner(stale: boolean): void {
  const store = useFeedbackStore();
  useEffect(() => {
    if (!stale) {
      return;
    }
    store.setState(({ staleViews }) => ({ staleViews: staleViews + 1 }));
    return () => store.setState(({ staleViews }) => ({ staleViews: staleViews - 1 }));
  }, [store, stale]);
}
