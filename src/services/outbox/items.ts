import type { Files } from '../../device/Device';
import type { Instant } from '../../domain/dates/days';
import type { Problem } from '../../domain/errors/AppError';
import { documentsSenders } from './documentsSenders';
import { feedSenders } from './feedSenders';
import { invoicesSenders } from './invoicesSenders';
import type { Delivery, Sender } from './Sender';

const senders = { ...documentsSenders, ...feedSenders, ...invoicesSenders };

export type OutboxKind = keyof typeof senders;

export type PayloadOf<Kind extends OutboxKind> =
  (typeof senders)[Kind] extends Sender<infer Payload> ? Payload : never;

export interface OutboxItem<Payload = unknown> {
  /** Unique, and ordered as the items were added. */
  sequence: number;
  kind: OutboxKind;
  companyId: string;
  payload: Payload;
  queuedAt: Instant;
  /** Why the server refused it. A refused item waits for the user to retry or discard it. */
  problem: Problem | null;
  /** From 0 to 1, for an item whose sender reports it. */
  progress: number;
}

export function send(item: OutboxItem, delivery: Delivery): Promise<void> {
  return (senders[item.kind] as Sender<unknown>)(item.payload, delivery);
}

/** An upload keeps a copy of its file on the phone, which has to go with it. */
export async function discardFileOf({ kind, payload }: OutboxItem, files: Files): Promise<void> {
  if (kind === 'upload') {
    await files.discard((payload as PayloadOf<'upload'>).file);
  }
}
