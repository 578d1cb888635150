import { randomBytes } from 'node:crypto';
import { chunksOf } from '../../../functions/src/documents/media/files';
import { readFile } from '../../../functions/src/documents/media/readFile';
import { sweepLooseFiles } from '../../../functions/src/documents/media/removeFile';
import { storeFile } from '../../../functions/src/documents/media/storeFile';
import { mediaEndpoint } from '../../../src/api/firebase';
import { fileKey } from '../../../src/domain/documents/files';
import { newId } from '../../../src/domain/identifiers/ids';
import { aClientOf } from '../../support/clients';
import { aDocument, LEASE_PDF } from '../../support/documents';
import { askMedia } from '../../support/media';
import { anAccountantAndClient, anOwner } from '../../support/people';

const TWENTY_MB = 20 * 1024 * 1024;

const pdfOfSize = size => Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size)], size);

let client;
let accountant;

beforeAll(async () => {
  ({ client, accountant } = await anAccountantAndClient());
});

async function ask(user, method, fileId, bytes?) {
  const endpoint = mediaEndpoint(await aClientOf(user));
  return askMedia(endpoint, method, fileKey(client.companyId, fileId), bytes);
}

function aLooseFile({ companyId, userId, now }) {
  return storeFile(
    { companyId, fileId: newId(), userId, now: now() },
    LEASE_PDF,
    'application/pdf',
  );
}

test('a 20 MB file comes back byte for byte, with its length, and is not to be cached', async () => {
  const bytes = pdfOfSize(TWENTY_MB);
  await ask(client, 'PUT', 'large', bytes);

  const { data, headers } = await ask(accountant, 'GET', 'large');

  expect(data.equals(bytes)).toBe(true);
  expect({ ...headers }).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(TWENTY_MB),
    'cache-control': 'no-store',
  });
});

test.each([
  ['a byte over 20 MB', pdfOfSize(TWENTY_MB + 1), 'documents.tooLarge'],
  ['of another type', Buffer.from('nume;suma\nPop;10'), 'documents.unsupportedType'],
  ['empty', Buffer.alloc(0), 'documents.unsupportedType'],
])('a file that is %s is refused', async (_, bytes, code) => {
  await expect(ask(client, 'PUT', newId(), bytes)).rejects.toThrow(code);
});

test.each([
  ['GET', undefined],
  ['PUT', LEASE_PDF],
  ['DELETE', undefined],
])('someone outside the company cannot %s its file', async (method, bytes) => {
  const [{ fileId }, outsider] = await Promise.all([aLooseFile(client), anOwner()]);
  await expect(ask(outsider, method, fileId, bytes)).rejects.toThrow('common.forbidden');
});

test('someone who is signed out cannot fetch a file', async () => {
  const { fileId } = await aLooseFile(client);
  const signedOut = { ...mediaEndpoint(await aClientOf(client)), getToken: async () => '' };
  await expect(askMedia(signedOut, 'GET', fileKey(client.companyId, fileId))).rejects.toThrow(
    'common.signedOut',
  );
});

test('another company’s file cannot be made into a document', async () => {
  const [{ fileId }, outsider] = await Promise.all([aLooseFile(client), anOwner()]);
  await expect(
    outsider.call('documents', 'add', { fileId, name: 'Al lor', category: null }),
  ).rejects.toThrow('documents.fileMissing');
});

test('a file can be sent again, but not replaced', async () => {
  const { fileId } = await aLooseFile(client);
  expect((await ask(client, 'PUT', fileId, LEASE_PDF)).status).toBe(204);
  await expect(ask(client, 'PUT', fileId, pdfOfSize(100))).rejects.toThrow('documents.fileInUse');
});

test('only its sender can take back a file that no record holds', async () => {
  const { fileId } = await aLooseFile(client);
  await expect(ask(accountant, 'DELETE', fileId)).rejects.toThrow('common.forbidden');
  await ask(client, 'DELETE', fileId);
  await expect(ask(client, 'GET', fileId)).rejects.toThrow('common.notFound');
});

test('a document’s file cannot be removed', async () => {
  const { fileId } = await aDocument(client);
  await expect(ask(client, 'DELETE', fileId)).rejects.toThrow('documents.fileInUse');
});

test('the sweep takes only files that no record has held for a day', async () => {
  const abandoned = await aLooseFile(client.on('2001-03-01'));
  const held = await aDocument(client.on('2001-03-01'));
  const recent = await aLooseFile(client.on('2001-03-03'));

  await sweepLooseFiles(client.on('2001-03-03').now());

  const reads = [abandoned, held, recent].map(({ fileId }) => readFile(client.companyId, fileId));
  const outcomes = (await Promise.allSettled(reads)).map(({ status }) => status);
  expect(outcomes).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect((await chunksOf(abandoned)[0].get()).exists).toBe(false);
});
