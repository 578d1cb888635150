import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;

export const KEPT_FOLDER = `${DocumentDir}/kept`;
export const DOWNLOADS_FOLDER = `${CacheDir}/downloads`;

/** iOS moves an app's folders at each update. `Image` finds them from this address too. */
const IOS_DOCUMENTS = '~/Documents';

/** At four bytes a character, this stays under the 255 bytes that a name may take. */
const MAX_STEM_LENGTH = 60;

/** Makes any text the name of one entry in a folder, keeping its extension. */
export function safeName(name: string): string {
  // The PDF viewer decodes a path twice, so `%` goes with the separators.
  // eslint-disable-next-line no-control-regex
  const plain = name.replace(/[\x00-\x1f/\\:*?"<>|%#]/g, '_').trim();
  const extension = /\.\w{1,8}$/.exec(plain)?.[0] ?? '';
  const stem = plain.slice(0, plain.length - extension.length).replace(/^\.+/, '');
  return (Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') || 'document') + extension;
}

export function uriOf(path: string): string {
  const moves = Platform.OS === 'ios' && path.startsWith(DocumentDir);
  return encodeURI(moves ? path.replace(DocumentDir, IOS_DOCUMENTS) : `file://${path}`);
}

export function pathOf(uri: string): string {
  const address = decodeURIComponent(uri);
  return address.startsWith(IOS_DOCUMENTS)
    ? address.replace(IOS_DOCUMENTS, DocumentDir)
    : address.replace(/^file:\/*/, '/');
}

/** For the libraries that take only `file://` addresses. */
export function absoluteUri(uri: string): string {
  return encodeURI(`file://${pathOf(uri)}`);
}
