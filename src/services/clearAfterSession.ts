import { deletionRequestSource } from '../api/settings';
import type { Device } from '../device/Device';
import { OUTBOXES } from '../store/outboxStore';
import { clearAllCaches, createCache } from './cache';
import { discardFileOf, type OutboxItem } from './outbox/items';
import { keysUnder, readStored } from './stored';

async function discard({ storage, files }: Device, key: string): Promise<void> {
  const item = await readStored<OutboxItem>(storage, key);
  if (item) {
    await discardFileOf(item, files);
  }
  await storage.removeItem(key);
}

/** Clears the saved copies. Unsent work waits for its author, unless they asked to be deleted. */
export async function clearAfterSession(device: Device): Promise<void> {
  try {
    for (const key of await keysUnder(device.storage, OUTBOXES)) {
      const [, userId] = key.split('/');
      if (await createCache(device, userId).read(deletionRequestSource(userId).path)) {
        await discard(device, key);
      }
    }
  } finally {
    await clearAllCaches(device);
  }
}
