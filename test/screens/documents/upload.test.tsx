import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createDiskMediaStore } from '../../../dev/diskMediaStore';
import { AppError } from '../../../src/domain/errors/AppError';
import { closeApp, fill, openAppAs, press, see, startApp } from '../../support/app';
import { LEASE_PDF, uploadPdf } from '../../support/documents';
import { aFakeDevice } from '../../support/fakeDevice';
import { anOwner } from '../../support/people';

const folder = mkdtempSync(join(tmpdir(), 'raboj-media-'));

afterAll(() => rmSync(folder, { recursive: true }));

/** A phone whose file picker gives the lease. */
function aPhone(diskOptions?) {
  const device = aFakeDevice();
  device.pickers.pickFiles.mockResolvedValue([
    device.addFile('Sediu.pdf', 'application/pdf', LEASE_PDF),
  ]);
  if (diskOptions) {
    device.media = createDiskMediaStore({ folder, bytesOf: device.bytesOf, ...diskOptions });
  }
  return device;
}

async function pickOn(device, { owner = null, source = 'Alege din fișiere' } = {}) {
  const app = await openAppAs(owner ?? (await anOwner()), { device });
  await press('Documente');
  await press('Adaugă un document');
  await press(source);
  return app;
}

test('acceptance 7: an uploaded PDF is found by a word of its text', async () => {
  await pickOn(aPhone());
  await see('Documente noi');
  await press('Firmă');
  await press('Încarcă documentul');
  await see('De confirmat');

  await fill({ 'Caută în nume și în conținut': 'închiriere' });

  expect(await see('închiriere')).toBeOnTheScreen();
  expect(await see('Sediu')).toBeOnTheScreen();
});

test('a denied camera falls back to the file picker, with a notice', async () => {
  const device = aPhone();
  device.pickers.takePhoto.mockRejectedValue(new AppError('common.accessDenied'));
  await pickOn(device, { source: 'Fotografiază' });
  expect(await see(/nu are acces la cameră/)).toBeOnTheScreen();
  expect(await see('Sediu')).toBeOnTheScreen();
});

test('of several files, each that cannot go is named with its reason', async () => {
  const device = aPhone();
  const lease = device.addFile('Sediu.pdf', 'application/octet-stream', LEASE_PDF);
  const heic = device.addFile('bon.jpg', 'image/jpeg', Buffer.from('\0\0\0\x18ftypheic'));
  const large = {
    uri: 'fake://large',
    name: 'Dosar.pdf',
    mime: 'application/pdf',
    sizeBytes: 25e6,
  };
  device.pickers.pickFiles.mockResolvedValue([lease, heic, large]);
  await pickOn(device);

  expect(await see(/format HEIC/)).toBeOnTheScreen();
  expect(await see(/peste 20 MB/)).toBeOnTheScreen();
  expect(await see('Încarcă documentul')).toBeOnTheScreen();
});

test('a slow upload shows its progress', async () => {
  await pickOn(aPhone({ delayMs: 600_000 }));
  await press('Încarcă documentul');
  expect(await screen.findByLabelText('Încărcarea fișierului Sediu')).toHaveAccessibilityValue({
    now: 50,
  });
});

test('a refused upload stays viewable', async () => {
  const device = aPhone({ refusal: 'common.unexpected' });
  await pickOn(device);
  await press('Încarcă documentul');
  await see('Neîncărcat');
  await press('Sediu');
  expect(device.bytesOf((await screen.findByTestId('pdf-view')).props)).toEqual(LEASE_PDF);
});

test('a refused upload survives a restart, and goes through on a retry', async () => {
  const { firebase, device } = await pickOn(aPhone({ refusal: 'common.unexpected' }));
  await press('Încarcă documentul');
  await see('Neîncărcat');

  closeApp();
  delete device.media;
  startApp({ firebase, device });
  await press('Documente');
  await press('Reîncearcă');

  expect(await see('De confirmat')).toBeOnTheScreen();
});

test('a file that the company already has leads to its document', async () => {
  const owner = await anOwner();
  await uploadPdf(owner, LEASE_PDF, { name: 'Contractul vechi' });
  await pickOn(aPhone(), { owner });
  await press('Încarcă documentul');
  await see('Firma are deja acest fișier, cu numele „Contractul vechi”.');
  await press('Deschide-l');
  expect(await see('Încărcat de')).toBeOnTheScreen();
});

test('a post that attaches a file which the company already has shows that document', async () => {
  const owner = await anOwner();
  await uploadPdf(owner, LEASE_PDF);
  await openAppAs(owner, { device: aPhone() });
  await press(/^Flux/);
  await press('Scrie un mesaj');
  await press('Atașează un fișier');
  await press('Alege din fișiere');
  await see('Sediu');
  await press('Publică');
  await press('Fișier atașat');
  expect(await see(/^Închiriere sau comodat/)).toBeOnTheScreen();
});
