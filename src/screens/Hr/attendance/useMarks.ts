import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { call } from '../../../api/call';
import { useToast } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useFirebase } from '../../../context/ServicesContext';
import type { Month } from '../../../domain/dates/months';
import { isPassing } from '../../../domain/errors/AppError';
import { newId } from '../../../domain/identifiers/ids';
import { createMarksStore, type MarksStore } from '../../../store/marksStore';

/** This phone's marks in a month. Those still waiting are sent when the user leaves it or the app. */
export function useMarks(month: Month): MarksStore {
  const firebase = useFirebase();
  const companyId = useCompany().id;
  const toast = useToast();
  const store = useMemo(
    () =>
      createMarksStore({
        save: marks =>
          call(firebase, 'hr', 'markDays', { companyId, requestId: newId(), month, marks }),
        onRefused: (problem, retry) =>
          toast.failure(problem, isPassing(problem) ? retry : undefined),
      }),
    [firebase, companyId, month, toast],
  );

  useEffect(() => {
    const { flush } = store.getState();
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [store]);

  return store;
}
