import type { Files, LocalFile } from '../../../src/device/Device';
import { newId } from '../../../src/domain/identifiers/ids';

/** The address of each stored file's local copy, by its key. */
export const downloads = new Map<string, string>();

// A blob's address dies with the page, so kept files go in a cache that keptFiles.js serves.
const openKept = (): Promise<Cache> => caches.open('kept-files');

export function localFileOf(blob: Blob, name: string): LocalFile {
  const mime = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mime, sizeBytes: blob.size };
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = (await caches.match(uri)) ?? (await fetch(uri));
  return response.blob();
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: Files = {
  async keep(file) {
    const blob = await readBlob(file.uri);
    const uri = `/kept/${newId()}`;
    await (await openKept()).put(uri, new Response(blob));
    return { ...file, uri };
  },
  async discard(file) {
    await (await openKept()).delete(file.uri);
  },
  async readBase64(file) {
    const dataUrl = await toDataUrl(await readBlob(file.uri));
    return dataUrl.split(',')[1];
  },
  async writeBase64({ name, mime, base64 }) {
    const response = await fetch(`data:${mime};base64,${base64}`);
    return localFileOf(await response.blob(), name);
  },
  async clearDownloads() {
    downloads.forEach(uri => URL.revokeObjectURL(uri));
    downloads.clear();
  },
};
