import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickers } from '../../src/device/pickers';
import { contentAt, temporaryFile } from './phoneDisk';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*', pdf: 'application/pdf' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted' },
  request: jest.fn(),
}));

const pickDocuments = () => pickers.pickFiles({ accept: 'pdfOrImage', multiple: true });

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
});

test('the gallery is asked for JPEG rather than HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await pickers.pickPhotos();

  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
});

test.each([
  ['A1.jpg', 'image/jpg', 'A1.jpg', 'image/jpeg'],
  ['IMG_7.HEIC', 'image/heic', 'IMG_7.jpg', 'image/jpeg'],
  ['ecran.png', 'image/png', 'ecran.png', 'image/png'],
])('the photo %s of type %s arrives as %s of type %s', async (fileName, type, name, mime) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: temporaryFile().uri, fileName, type }] });

  expect(await pickers.pickPhotos()).toMatchObject([{ name, mime }]);
});

test('a camera that iOS denies is reported, not opened', async () => {
  Platform.OS = 'ios';
  request.mockResolvedValue('blocked');

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'common.accessDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('denied photos are reported as such', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(pickers.pickPhotos()).rejects.toMatchObject({ code: 'common.accessDenied' });
});

test.each([
  ['camera', pickers.takePhoto],
  ['gallery', pickers.pickPhotos],
  ['file picker', pickDocuments],
])('backing out of the %s picks nothing', async (_name, open) => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await open()).toEqual([]);
});

test('a document from the cloud is copied to the phone and measured there', async () => {
  const localUri = temporaryFile({ content: '%PDF' }).uri;
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Contract.pdf', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  const [file] = await pickDocuments();

  expect(file).toMatchObject({ name: 'Contract.pdf', sizeBytes: 4 });
  expect(contentAt(file.uri)).toBe('%PDF');
});

test('a document that cannot be copied fails the pick instead of going missing', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Contract.pdf' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickDocuments()).rejects.toThrow('No space left');
});
