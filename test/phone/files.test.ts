import { renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { files } from '../../src/device/files';
import { container, contentAt, namesOnDisk, temporaryFile } from './phoneDisk';

const download = name => files.writeBase64({ name, mime: 'text/csv', base64: btoa('a;b') });

describe.each(['android', 'ios'])('on %s', system => {
  beforeEach(() => {
    Platform.OS = system;
  });

  test('clearing the downloads leaves the kept files', async () => {
    const kept = await files.keep(await download('jurnal.csv'));

    await files.clearDownloads();

    expect(namesOnDisk()).toEqual(['jurnal.csv']);
    expect(await files.readBase64(kept)).toBe(btoa('a;b'));
  });

  test('discarding a kept file, even twice, spares another of the same name', async () => {
    const first = await files.keep(temporaryFile({ content: 'first' }));
    const second = await files.keep(temporaryFile({ content: 'second' }));

    await files.discard(first);
    await files.discard(first);

    expect(() => contentAt(first.uri)).toThrow('ENOENT');
    expect(contentAt(second.uri)).toBe('second');
  });
});

test('a kept file is found after iOS has moved the app’s folders', async () => {
  Platform.OS = 'ios';
  const kept = await files.keep(temporaryFile({ content: 'bon' }));

  jest.resetModules();
  const newContainer = dirname(require('react-native-blob-util').fs.dirs.DocumentDir);
  renameSync(container, newContainer);
  const content = await require('../../src/device/files').files.readBase64(kept);
  renameSync(newContainer, container);

  expect(content).toBe(btoa('bon'));
});

test.each([
  ['Adeverință Ștefan.pdf', 'Adeverință Ștefan.pdf'],
  ['Factura 12/2027.pdf', 'Factura 12_2027.pdf'],
  ['../../bon.pdf', '_.._bon.pdf'],
  ['TVA 21% #3?.pdf', 'TVA 21_ _3_.pdf'],
  ['..', 'document'],
  ['', 'document'],
  [`${'🧾'.repeat(200)}.xlsx`, `${'🧾'.repeat(60)}.xlsx`],
])('the name %j is kept for the user, and is %j on disk', async (name, onDisk) => {
  const file = await download(name);

  expect(file).toMatchObject({ name, sizeBytes: 3 });
  expect(namesOnDisk()).toEqual([onDisk]);
  expect(contentAt(file.uri)).toBe('a;b');
});
