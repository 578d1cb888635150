import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import type { LocalFile, MediaStore } from '../src/device/Device';
import { AppError } from '../src/domain/errors/AppError';
import type { ErrorCode } from '../src/domain/errors/codes';

interface Options {
  folder: string;
  bytesOf(file: LocalFile): Buffer;
  /** How long an upload stalls halfway. */
  delayMs?: number;
  /** What every upload is refused with. */
  refusal?: ErrorCode;
}

/** Keeps files in a folder, and can be slow or refuse, to show how the app takes it. */
export function createDiskMediaStore({
  folder,
  bytesOf,
  delayMs = 0,
  refusal,
}: Options): MediaStore {
  const pathOf = (key: string): string => join(folder, encodeURIComponent(key));
  return {
    async put(key, file, onProgress) {
      onProgress?.(0.5);
      await sleep(delayMs, undefined, { ref: false });
      if (refusal) {
        throw new AppError(refusal);
      }
      await writeFile(pathOf(key), bytesOf(file));
      onProgress?.(1);
    },
    async getUrl(key) {
      if (!existsSync(pathOf(key))) {
        throw new AppError('common.notFound');
      }
      return pathToFileURL(pathOf(key)).href;
    },
    remove: key => rm(pathOf(key), { force: true }),
  };
}
