import { readFileSync } from 'node:fs';
import { readFile } from '../../../functions/src/documents/media/readFile';
import { failOverdueReadings, readings } from '../../../functions/src/documents/readings';
import { documentsOf } from '../../../functions/src/documents/records';
import { aDocument, LEASE_PDF, namesFound, onceRead, uploadPdf } from '../../support/documents';
import { anOwner } from '../../support/people';

const sample = name => readFileSync(`test/unit/documents/files/${name}`);

afterEach(() => jest.restoreAllMocks());

async function uploadAndRead(bytes, details?) {
  const owner = await anOwner();
  const { documentId } = await uploadPdf(owner, bytes, details);
  return { owner, document: await onceRead(owner, documentId) };
}

test('an upload is read, and filed as suggested until the user confirms it', async () => {
  const { document } = await uploadAndRead(LEASE_PDF);
  expect(document).toMatchObject({
    status: 'ready',
    category: 'company',
    type: 'lease',
    confirmed: false,
    pageCount: 1,
    thumbnail: expect.any(String),
  });
});

test('a suggestion does not override the category that the user chose', async () => {
  const { document } = await uploadAndRead(LEASE_PDF, { category: 'hr' });
  expect(document).toMatchObject({ category: 'hr', type: 'other', suggestion: { type: 'lease' } });
});

test.each(['signed.pdf', 'owner-password.pdf'])(
  '%s is kept as it is, and searchable',
  async name => {
    const { owner, document } = await uploadAndRead(sample(name));
    expect(await namesFound(owner, 'comodat')).toEqual(['Scan']);
    expect((await readFile(owner.companyId, document.fileId)).bytes).toEqual(sample(name));
  },
);

test('a locked PDF is kept and found by name, and its failure names the password', async () => {
  const { owner, document } = await uploadAndRead(sample('opening-password.pdf'));
  expect(document).toMatchObject({
    status: 'failed',
    problem: { code: 'documents.passwordProtected' },
  });
  expect(await namesFound(owner, 'scan')).toEqual(['Scan']);
});

test('a file that the company already has leads to its document', async () => {
  const { owner, document } = await uploadAndRead(LEASE_PDF);
  const again = await uploadPdf(owner, LEASE_PDF, { name: 'Alt nume' });
  expect(again).toMatchObject({ documentId: document.id, name: 'Scan' });
  expect(await namesFound(owner, '')).toEqual(['Scan']);
});

test('a reading that never ended is failed by the sweep, and can be asked for again', async () => {
  const owner = await anOwner();
  const { id: documentId } = await aDocument(owner);
  await documentsOf(owner.companyId).doc(documentId).update({ status: 'processing' });
  // The emulator would serve a real request, so this one waits where no trigger listens.
  const unheard = readings.firestore.collection(`companies/${owner.companyId}/unheardReadings`);
  await unheard.add({ id: 'lost', companyId: owner.companyId, documentId, requestedAt: 0 });
  jest.spyOn(readings, 'where').mockImplementation((...filter) => unheard.where(...filter));

  await failOverdueReadings(21 * 60_000);
  expect((await onceRead(owner, documentId)).problem).toEqual({
    code: 'documents.readingTimedOut',
  });

  await owner.call('documents', 'reread', { documentId });
  expect(await onceRead(owner, documentId)).toMatchObject({ status: 'ready', problem: null });
});

test('a type cannot be confirmed under another category', async () => {
  const owner = await anOwner();
  const { id: documentId } = await aDocument(owner);
  await expect(
    owner.call('documents', 'confirm', { documentId, category: 'hr', type: 'lease' }),
  ).rejects.toThrow('documents.wrongType');
});
