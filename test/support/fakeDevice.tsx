import { View } from 'react-native';
import { aStorage } from './storage';

/** A phone in memory. Its native views are plain ones that carry their props, found by test id. */
export function aFakeDevice(overrides = {}) {
  const stored = new Map();
  const contents = new Map();
  const listeners = new Set();
  let isOnline = true;

  function addFile(name, mime, bytes) {
    const uri = `fake://${contents.size}/${name}`;
    contents.set(uri, bytes);
    return { uri, name, mime, sizeBytes: bytes.length };
  }

  return {
    languageCode: 'ro',
    storage: aStorage(stored),
    watchConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    pickers: {
      takePhoto: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      pickFiles: jest.fn(async () => []),
    },
    files: {
      keep: async file => file,
      discard: jest.fn(async () => {}),
      readBase64: async ({ uri }) => contents.get(uri).toString('base64'),
      writeBase64: async ({ name, mime, base64 }) =>
        addFile(name, mime, Buffer.from(base64, 'base64')),
      clearDownloads: jest.fn(async () => {}),
    },
    printToPdf: jest.fn(async ({ html, fileName }) =>
      addFile(fileName, 'application/pdf', Buffer.from(`%PDF-1.4\n${html}`)),
    ),
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    PdfView: props => <View testID="pdf-view" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    HtmlView: ({ html, onMessage }) => (
      <View testID="html-view" html={html} onMessage={onMessage} />
    ),

    // For the test to steer and look with.
    stored,
    addFile,
    bytesOf: ({ uri }) => contents.get(uri),
    setOnline(online) {
      isOnline = online;
      listeners.forEach(listener => listener(online));
    },
    ...overrides,
  };
}
