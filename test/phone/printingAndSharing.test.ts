import { readFileSync } from 'node:fs';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { files } from '../../src/device/files';
import { printToPdf } from '../../src/device/printing';
import { shareFile } from '../../src/device/sharing';
import { namesOnDisk, temporaryFile } from './phoneDisk';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function print(job = {}) {
  printToFileAsync.mockResolvedValue({ uri: temporaryFile().uri, numberOfPages: 1 });
  await printToPdf({ html: '<p>Total</p>', fileName: 'Factura RB 8.pdf', ...job });
  return printToFileAsync.mock.lastCall[0];
}

test.each([
  [false, { width: 595, height: 842 }],
  [true, { width: 842, height: 595 }],
])('a page is A4 when landscape is %s', async (landscape, size) => {
  expect(await print({ landscape })).toMatchObject(size);
});

test.each([
  ['android', { html: '<p>Total</p><style>@page { margin: 40pt; }</style>' }],
  ['ios', { html: '<p>Total</p>', margins: { top: 40, right: 40, bottom: 40, left: 40 } }],
])('%s gets the margins once, in the form that it reads', async (system, options) => {
  Platform.OS = system;

  expect(await print()).toMatchObject(options);
});

test('a printed file has the name that its recipient should see', async () => {
  await print({ fileName: 'Adeverință.pdf' });

  expect(namesOnDisk()).toEqual(['Adeverință.pdf']);
});

test('a kept file is shared by its full address, and closing the sheet is no failure', async () => {
  Platform.OS = 'ios';

  await shareFile(await files.keep(temporaryFile({ name: 'Bon benzină.pdf', content: '%PDF' })));

  const { url, ...options } = Share.open.mock.lastCall[0];
  expect(readFileSync(new URL(url), 'utf8')).toBe('%PDF');
  expect(options).toEqual({ type: 'application/pdf', failOnCancel: false });
});
