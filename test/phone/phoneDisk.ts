import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import { pathOf } from '../../src/device/paths';

/** The folder that the system gives the app. */
export const container = dirname(BlobUtil.fs.dirs.DocumentDir);

beforeEach(() => {
  mkdirSync(container, { recursive: true });
});
afterEach(() => rmSync(container, { recursive: true, force: true }));

/** A file as a native library leaves it. */
export function temporaryFile({ name = 'bon.pdf', content = 'bytes' } = {}) {
  const path = `${container}/left by a library`;
  writeFileSync(path, content);
  return {
    uri: pathToFileURL(path).href,
    name,
    mime: 'application/pdf',
    sizeBytes: content.length,
  };
}

export function contentAt(uri) {
  return readFileSync(pathOf(uri), 'utf8');
}

export function namesOnDisk() {
  return readdirSync(container, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
