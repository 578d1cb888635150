import type { KeyValueStorage } from '../device/Device';

/** Raise it, and migrate in `readStored`, when what the phone stores changes shape. */
const FORMAT_VERSION = 1;

export function serialise(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Undefined when the value is missing or cannot be read. */
export async function readStored<T>(storage: KeyValueStorage, key: string): Promise<T | undefined> {
  try {
    const stored: { version?: number; value?: T } = JSON.parse(
      (await storage.getItem(key)) ?? '{}',
    );
    return stored.version === FORMAT_VERSION ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
