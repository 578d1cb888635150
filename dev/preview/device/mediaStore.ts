import axios, { type AxiosRequestConfig } from 'axios';
import type { MediaEndpoint, MediaStore } from '../../../src/device/Device';
import {
  answerTo,
  isAccepted,
  MEDIA_TIMEOUT_MS,
  mediaRequest,
  RAW_BYTES,
  refusalOf,
  removeMedia,
} from '../../../src/device/mediaProtocol';
import { downloads, readBlob } from './files';

async function send(
  endpoint: MediaEndpoint,
  key: string,
  config: AxiosRequestConfig,
): Promise<Blob> {
  const { url, headers } = await mediaRequest(endpoint, key);
  const { status, data } = await answerTo(
    axios<Blob>(url, {
      ...config,
      headers: { ...headers, ...config.headers },
      responseType: 'blob',
      timeout: MEDIA_TIMEOUT_MS,
      validateStatus: null,
    }),
  );
  if (!isAccepted(status)) {
    throw refusalOf(status, await data.text());
  }
  return data;
}

export function createMediaStore(endpoint: MediaEndpoint): MediaStore {
  return {
    async put(key, file, onProgress) {
      await send(endpoint, key, {
        method: 'PUT',
        headers: RAW_BYTES,
        data: await readBlob(file.uri),
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
    },
    async getUrl(key) {
      const uri =
        downloads.get(key) ?? URL.createObjectURL(await send(endpoint, key, { method: 'GET' }));
      downloads.set(key, uri);
      return uri;
    },
    async remove(key) {
      await removeMedia(endpoint, key);
      downloads.delete(key);
    },
  };
}
