import { companyIdIn } from '../api/companies';
import type { Device } from '../device/Device';
import { keysUnder, readStored, serialise } from './stored';

/** One user's saved copies of what the server holds. Keys start with the data's Firestore path. */
export interface Cache {
  read<T>(key: string): Promise<T | undefined>;
  write(key: string, value: unknown): Promise<void>;
  forgetCompanies(isGone: (companyId: string) => boolean): Promise<void>;
}

const ROOT = 'cache/';

/** Starts the key of a list that spans companies. Each of its rows has a `companyId`. */
export const ACROSS_COMPANIES = 'across/';

/** Starts the key of a list of companies. A change of firm leaves the earlier list behind. */
const COMPANY_LISTS = 'companies?';

/** Keeps a value under 1 MB, since Android cannot read back much larger ones. */
const MAX_LENGTH = 500_000;

export function createCache({ storage, files }: Device, userId: string): Cache {
  const prefix = `${ROOT}${userId}/`;

  async function forgetRows(
    lists: string,
    field: 'id' | 'companyId',
    isGone: (companyId: string) => boolean,
  ): Promise<void> {
    for (const key of await keysUnder(storage, prefix + lists)) {
      const rows = (await readStored<Record<typeof field, string>[]>(storage, key)) ?? [];
      const kept = rows.filter(row => !isGone(row[field]));
      if (kept.length < rows.length) {
        await storage.setItem(key, serialise(kept));
      }
    }
  }

  return {
    read: key => readStored(storage, prefix + key),

    async write(key, value) {
      const text = serialise(value);
      const written =
        text.length <= MAX_LENGTH
          ? storage.setItem(prefix + key, text)
          : storage.removeItem(prefix + key);
      // A full disk costs only the offline copy.
      await written.catch(() => undefined);
    },

    async forgetCompanies(isGone) {
      await forgetRows(COMPANY_LISTS, 'id', isGone);
      await forgetRows(ACROSS_COMPANIES, 'companyId', isGone);

      const keys = (await keysUnder(storage, prefix)).filter(key => {
        const companyId = companyIdIn(key.slice(prefix.length));
        return companyId !== null && isGone(companyId);
      });
      if (keys.length > 0) {
        await Promise.all([...keys.map(key => storage.removeItem(key)), files.clearDownloads()]);
      }
    },
  };
}

export async function clearAllCaches({ storage, files }: Device): Promise<void> {
  const keys = await keysUnder(storage, ROOT);
  await Promise.all([...keys.map(key => storage.removeItem(key)), files.clearDownloads()]);
}
