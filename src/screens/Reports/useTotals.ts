import { totalsSource } from '../../api/reports';
import { useCompany } from '../../context/CompanyContext';
import type { MonthlyTotals } from '../../domain/ledger/totals';
import { type LiveValue, onceReady } from '../../hooks/liveState';
import { useLiveRecord } from '../../hooks/useLiveRecord';

/** A company that has booked nothing has no totals record, which reads as all zeros. */
export function useTotals(): LiveValue<MonthlyTotals> {
  const live = useLiveRecord(totalsSource(useCompany().id));
  return onceReady(live, live.value?.months ?? {});
}
