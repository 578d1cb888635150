import BlobUtil from 'react-native-blob-util';
import { newId } from '../domain/identifiers/ids';
import type { Files, LocalFile } from './Device';
import { DOWNLOADS_FOLDER, KEPT_FOLDER, pathOf, safeName, uriOf } from './paths';

const { fs } = BlobUtil;

export const files: Files = {
  async keep(file) {
    const path = await newPath(KEPT_FOLDER, file.name);
    await fs.cp(pathOf(file.uri), path);
    return { ...file, uri: uriOf(path) };
  },

  async discard(file) {
    const path = pathOf(file.uri);
    const ownFolder = path.slice(0, path.lastIndexOf('/'));
    await removeIfPresent(path.startsWith(KEPT_FOLDER) ? ownFolder : path);
  },

  readBase64: file => fs.readFile(pathOf(file.uri), 'base64'),

  async writeBase64({ name, mime, base64 }) {
    const path = await newPath(DOWNLOADS_FOLDER, name);
    await fs.writeFile(path, base64, 'base64');
    return fileAt(path, name, mime);
  },

  clearDownloads: () => removeIfPresent(DOWNLOADS_FOLDER),
};

/** Takes over a library's temporary file, so that it has its name and signing out clears it. */
export async function moveToDownloads(file: Omit<LocalFile, 'sizeBytes'>): Promise<LocalFile> {
  const path = await newPath(DOWNLOADS_FOLDER, file.name);
  await fs.mv(pathOf(file.uri), path);
  return fileAt(path, file.name, file.mime);
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Each file gets a folder of its own, since other apps show a shared file's name on disk. */
async function newPath(parent: string, name: string): Promise<string> {
  const folder = `${parent}/${newId()}`;
  await fs.mkdir(folder);
  return `${folder}/${safeName(name)}`;
}

async function fileAt(path: string, name: string, mime: string): Promise<LocalFile> {
  const { size } = await fs.stat(path);
  return { uri: uriOf(path), name, mime, sizeBytes: Number(size) };
}
