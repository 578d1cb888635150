import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordRef } from '../domain/records/RecordRef';
import type { Cache } from '../services/cache';

interface ChoiceState {
  /** Undefined until the last choice has been read from the phone's storage. */
  companyId: string | null | undefined;
  /** A record to show as soon as the company's screens are up. */
  opening: RecordRef | null;
}

export type ChoiceStore = StoreApi<ChoiceState>;

const LAST_CHOICE = 'chosenCompany';

/** Which company is open, remembered from one start to the next. */
export function createChoiceStore(cache: Cache): ChoiceStore {
  const store = createStore<ChoiceState>(() => ({ companyId: undefined, opening: null }));
  cache.read<string | null>(LAST_CHOICE).then(lastChoice => {
    store.setState({ companyId: lastChoice ?? null });
    store.subscribe(({ companyId }) => cache.write(LAST_CHOICE, companyId));
  });
  return store;
}
