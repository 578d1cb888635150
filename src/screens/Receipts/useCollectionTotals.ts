import { collectionTotalsSource } from '../../api/receipts';
import { useCompany } from '../../context/CompanyContext';
import type { CollectionTotals } from '../../domain/receipts/collection';
import { type LiveValue, onceReady } from '../../hooks/liveState';
import { useLiveRecord } from '../../hooks/useLiveRecord';

/** A company has no such record until its first invoice, which counts as an empty one. */
export function useCollectionTotals(): LiveValue<CollectionTotals> {
  const live = useLiveRecord(collectionTotalsSource(useCompany().id));
  return onceReady(live, live.value ?? {});
}
