import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/Device';
import type { Problem } from '../domain/errors/AppError';
import type { OutboxItem, OutboxKind, PayloadOf } from '../services/outbox/items';
import { keysUnder, readStored, serialise } from '../services/stored';

interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Resolves once the item is on disk. */
  add<Kind extends OutboxKind>(
    kind: Kind,
    companyId: string,
    payload: PayloadOf<Kind>,
  ): Promise<void>;
  remove(sequence: number): Promise<void>;
  /** Null puts a refused item back in the queue. */
  setProblem(sequence: number, problem: Problem | null): Promise<void>;
  setProgress(sequence: number, progress: number): void;
}

export type OutboxStore = StoreApi<OutboxState>;

export const OUTBOXES = 'outbox/';

/** One user's waiting work. Each item has its own key, so a damaged one takes no other with it. */
export function createOutboxStore(storage: KeyValueStorage, userId: string): OutboxStore {
  const prefix = `${OUTBOXES}${userId}/`;
  const save = (item: OutboxItem): Promise<void> =>
    storage.setItem(prefix + item.sequence, serialise(item));
  let lastSequence = 0;

  return createStore<OutboxState>((set, get) => {
    // Additions take turns, or a small item could reach the disk, and be sent, before an earlier one.
    let turn = readItems(storage, prefix).then(items => {
      lastSequence = Math.max(0, ...items.map(item => item.sequence));
      set({ items });
    });

    async function append(work: Pick<OutboxItem, 'kind' | 'companyId' | 'payload'>): Promise<void> {
      const queuedAt = Date.now();
      // From the clock, so that a delivery left over from an earlier session removes no newer item.
      lastSequence = Math.max(lastSequence + 1, queuedAt);
      const item = { ...work, sequence: lastSequence, queuedAt, problem: null, progress: 0 };
      await save(item);
      set({ items: [...get().items, item] });
    }

    function update(sequence: number, changes: Partial<OutboxItem>): OutboxItem | undefined {
      const items = get().items.map(item =>
        item.sequence === sequence ? { ...item, ...changes } : item,
      );
      set({ items });
      return items.find(item => item.sequence === sequence);
    }

    return {
      items: [],
      add(kind, companyId, payload) {
        const added = turn.then(() => append({ kind, companyId, payload }));
        turn = added.catch(() => undefined);
        return added;
      },
      async remove(sequence) {
        set({ items: get().items.filter(item => item.sequence !== sequence) });
        await storage.removeItem(prefix + sequence);
      },
      async setProblem(sequence, problem) {
        const item = update(sequence, { problem, progress: 0 });
        if (item) {
          await save(item);
        }
      },
      setProgress(sequence, progress) {
        update(sequence, { progress });
      },
    };
  });
}

async function readItems(storage: KeyValueStorage, prefix: string): Promise<OutboxItem[]> {
  const keys = await keysUnder(storage, prefix);
  const items = await Promise.all(keys.map(key => readStored<OutboxItem>(storage, key)));
  return items.filter(item => item !== undefined).sort((a, b) => a.sequence - b.sequence);
}
