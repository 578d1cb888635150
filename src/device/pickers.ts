import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { AppError } from '../domain/errors/AppError';
import type { LocalFile, Pickers } from './Device';
import { moveToDownloads } from './files';
import { safeName } from './paths';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // JPEG rather than HEIC.
  assetRepresentationMode: 'compatible',
  // Small print stays readable, and a 50-megapixel photo stays under the upload limit.
  maxWidth: 4096,
  maxHeight: 4096,
  quality: 0.9,
};

export const pickers: Pickers = {
  async takePhoto() {
    // Left to itself, the image picker opens a denied camera as a black screen.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
      throw new AppError('common.accessDenied');
    }
    return photosOf(await launchCamera(PHOTO_OPTIONS));
  },

  async pickPhotos() {
    return photosOf(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: 0 }));
  },

  async pickFiles({ accept, multiple }) {
    const images =
      Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];
    try {
      const documents = await pick({
        type: accept === 'any' ? [types.allFiles] : [types.pdf, ...images],
        allowMultiSelection: multiple,
      });
      return await Promise.all(documents.map(importDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};

async function photosOf(response: ImagePickerResponse): Promise<LocalFile[]> {
  const { assets = [], errorCode, errorMessage } = response;
  if (errorCode) {
    throw errorCode === 'others' ? new Error(errorMessage) : new AppError('common.accessDenied');
  }
  return Promise.all(assets.map(importPhoto));
}

async function importPhoto(asset: Asset): Promise<LocalFile> {
  const { uri, fileName = 'document.jpg', type } = asset;
  if (!uri) {
    throw new Error('The picked photo has no address.');
  }
  // The library saves every other photo as JPEG, but calls it `image/jpg`, or even `image/heic`.
  return type === 'image/png'
    ? moveToDownloads({ uri, name: fileName, mime: type })
    : moveToDownloads({ uri, name: fileName.replace(/\.\w+$/, '.jpg'), mime: 'image/jpeg' });
}

/** The picker only lends access, to a file that may still be in the cloud. */
async function importDocument(document: DocumentPickerResponse): Promise<LocalFile> {
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: safeName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const mime = document.type ?? 'application/octet-stream';
  return moveToDownloads({ uri: copy.localUri, name, mime });
}
