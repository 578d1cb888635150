import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCompany } from '../context/CompanyContext';
import { useUserScope } from '../context/UserContext';
import type { OutboxItem, OutboxKind, PayloadOf } from '../services/outbox/items';

interface Outbox<Payload> {
  /** Oldest first. */
  items: OutboxItem<Payload>[];
  /** Resolves once the item is on disk, online or not. */
  add(payload: Payload): Promise<void>;
  retry(item: OutboxItem): Promise<void>;
  discard(item: OutboxItem): Promise<void>;
}

/** The open company's waiting items of one kind. */
export function useOutbox<Kind extends OutboxKind>(kind: Kind): Outbox<PayloadOf<Kind>> {
  const { outbox } = useUserScope();
  const companyId = useCompany().id;
  const items = useStore(
    outbox,
    useShallow(state =>
      state.items.filter(item => item.kind === kind && item.companyId === companyId),
    ),
  );
  const { add, setProblem, remove } = outbox.getState();
  return {
    items: items as OutboxItem<PayloadOf<Kind>>[],
    add: payload => add(kind, companyId, payload),
    retry: item => setProblem(item.sequence, null),
    discard: item => remove(item.sequence),
  };
}
