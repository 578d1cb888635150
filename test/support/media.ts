import axios from 'axios';
import {
  answerTo,
  isAccepted,
  mediaRequest,
  RAW_BYTES,
  refusalOf,
} from '../../src/device/mediaProtocol';

/** One request to the real media function. A refusal is thrown as the app would get it. */
export async function askMedia(endpoint, method, key, bytes?) {
  const { url, headers } = await mediaRequest(endpoint, key);
  const response = await answerTo(
    axios(url, {
      method,
      headers: { ...headers, ...RAW_BYTES },
      data: bytes,
      adapter: 'http',
      responseType: 'arraybuffer',
      validateStatus: null,
    }),
  );
  if (!isAccepted(response.status)) {
    throw refusalOf(response.status, response.data.toString());
  }
  return response;
}

/** A fake device's way to the real media function. */
export function aMediaStore(endpoint, { addFile, bytesOf }) {
  return {
    async put(key, file, onProgress) {
      await askMedia(endpoint, 'PUT', key, bytesOf(file));
      onProgress?.(1);
    },
    async getUrl(key, fileName) {
      const { data, headers } = await askMedia(endpoint, 'GET', key);
      return addFile(fileName, headers['content-type'], data).uri;
    },
    remove: key => askMedia(endpoint, 'DELETE', key),
  };
}
