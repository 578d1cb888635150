import type { Services } from '../Services';

export interface Delivery extends Services {
  userId: string;
  companyId: string;
  onProgress(fraction: number): void;
}

/** Sends one item of the outbox. It is run again after a lost reply, so it must bear repeats. */
export type Sender<Payload> = (payload: Payload, delivery: Delivery) => Promise<void>;
