import { screen } from '@testing-library/react-native';
import { uploadPaper } from '../../../dev/templates';
import { version } from '../../../package.json';
import { markFeedRead } from '../../../src/api/feed';
import { changeDraft } from '../../../src/api/invoicesDrafts';
import { closeApp, fill, press, seeNoMore, startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { seeFigure } from '../../support/dashboard';
import { LEASE_PDF, uploadPdf } from '../../support/documents';
import { openFeed } from '../../support/feedScreens';
import { askedForDeletion, outcomeOf } from '../../support/firms';
import { aFullCompany } from '../../support/fullCompany';
import { aFunctionsProcess } from '../../support/functionsProcess';
import { aDraftRecord } from '../../support/invoiceRecords';
import { moveToOwnProject, recordsIn } from '../../support/ownProject';
import { aMemberOf } from '../../support/people';
import { writeSample } from '../../support/samples';
import { aTemplate } from '../../support/templates';
import { addSamplePhoto, SAVED_STOPS, visit } from './tour';

// Not a test: `npm run sample` borrows Jest to run the app, and writes down what it stored.

const projectId = moveToOwnProject();

/** What waits for a user, a trigger or a daily job. */
async function addUnfinishedWork(accountant, firebase) {
  const draft = aDraftRecord({ ownerId: accountant.userId });
  await changeDraft(firebase, accountant.companyId, { id: draft.id, draft });
  await uploadPdf(accountant, LEASE_PDF);
  await uploadPaper(accountant, Buffer.from('%PDF-1.4'));
  await outcomeOf(accountant.call('firms', 'preview', { code: '0000-0000-0000' }));
  await askedForDeletion(await aMemberOf(accountant), 30);
}

async function queueWork(device) {
  device.pickers.takePhoto.mockResolvedValue([addSamplePhoto(device)]);
  await openFeed();
  await press('Scrie un mesaj');
  await fill({ Mesaj: 'Scris fără semnal' });
  await press('Atașează un fișier');
  await press('Fotografiază');
  await screen.findByLabelText('Scoate fișierul atașat');
  await press('Publică');
  await visit('Facturare', ['Factură nouă'], 'Salvează ciorna');
  await fill({ Descriere: 'Masă din stejar' });
  await press('Salvează ciorna');
  await seeNoMore('Salvează ciorna');
}

test(`record the sample of version ${version}`, async () => {
  const [{ accountant }, { ports }] = await Promise.all([
    aFullCompany(),
    aFunctionsProcess(projectId),
  ]);
  const firebase = await aClientOf(accountant, ports, projectId);
  await aTemplate(accountant);
  markFeedRead(firebase, { ...accountant, readThrough: accountant.now() });
  await addUnfinishedWork(accountant, firebase);

  const { device } = startApp({ firebase });
  await press('Gorun Mobilă SRL');
  await seeFigure('Creanțe', '100,00');
  for (const [, ...stop] of SAVED_STOPS) {
    await visit(...stop);
    closeApp();
    startApp({ firebase, device });
  }
  device.setOnline(false);
  await queueWork(device);

  const stored = [...device.stored].sort().map(([key, text]) => [key, JSON.parse(text)]);
  writeSample(version, {
    firestore: await recordsIn(projectId),
    phone: Object.fromEntries(stored),
  });
}, 600_000);
