import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { AppError } from '../domain/errors/AppError';
import type { MediaEndpoint, MediaStore } from './Device';
import { removeIfPresent } from './files';
import {
  answerTo,
  isAccepted,
  MEDIA_TIMEOUT_MS,
  mediaRequest,
  RAW_BYTES,
  refusalOf,
  removeMedia,
} from './mediaProtocol';
import { DOWNLOADS_FOLDER, pathOf, safeName, uriOf } from './paths';

const { fs } = BlobUtil;

export function createMediaStore(endpoint: MediaEndpoint): MediaStore {
  const downloading = new Map<string, Promise<void>>();

  return {
    async put(key, file, onProgress) {
      const path = pathOf(file.uri);
      // Android would send a missing file as an empty one.
      if (!(await fs.exists(path))) {
        throw new AppError('common.notFound');
      }
      const { url, headers } = await mediaRequest(endpoint, key);
      const client = BlobUtil.config({ timeout: MEDIA_TIMEOUT_MS });
      const transfer = client.fetch('PUT', url, { ...headers, ...RAW_BYTES }, BlobUtil.wrap(path));
      const response = await finish(transfer, onProgress);
      const { status } = response.info();
      if (!isAccepted(status)) {
        throw refusalOf(status, await response.text());
      }
    },

    async getUrl(key, fileName) {
      const path = `${folderOf(key)}/${safeName(fileName)}`;
      if (!downloading.has(path)) {
        const copy = downloadIfAbsent(endpoint, key, path).finally(() => downloading.delete(path));
        downloading.set(path, copy);
      }
      await downloading.get(path);
      return uriOf(path);
    },

    async remove(key) {
      await removeMedia(endpoint, key);
      await removeIfPresent(folderOf(key));
    },
  };
}

function folderOf(key: string): string {
  return [DOWNLOADS_FOLDER, 'media', encodeURIComponent(key).replaceAll('%', '+')].join('/');
}

/** A file gets its name only once it is whole, so that a broken download is never shown. */
async function downloadIfAbsent(endpoint: MediaEndpoint, key: string, path: string): Promise<void> {
  if (await fs.exists(path)) {
    return;
  }
  const { url, headers } = await mediaRequest(endpoint, key);
  const partial = `${path}.part`;
  try {
    const client = BlobUtil.config({ path: partial, overwrite: true, timeout: MEDIA_TIMEOUT_MS });
    const { status } = (await finish(client.fetch('GET', url, headers))).info();
    if (!isAccepted(status)) {
      throw refusalOf(status, await fs.readFile(partial, 'utf8'));
    }
    await fs.mv(partial, path);
  } finally {
    await removeIfPresent(partial);
  }
}

/** Gives up on a transfer that stops moving, which on Android would otherwise wait for ever. */
function finish(
  transfer: StatefulPromise<FetchBlobResponse>,
  onUploaded?: (fraction: number) => void,
): Promise<FetchBlobResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => transfer.cancel(), MEDIA_TIMEOUT_MS);
  };
  keepWaiting();
  transfer.progress(keepWaiting);
  transfer.uploadProgress((sent, total) => {
    keepWaiting();
    onUploaded?.(sent / total);
  });
  return answerTo(transfer).finally(() => clearTimeout(timer));
}
