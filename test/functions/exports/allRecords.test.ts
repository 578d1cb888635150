import { companyCollection } from '../../../functions/src/core/firestore';
import { addReadyDocument } from '../../../functions/src/documents/addReadyDocument';
import { sweepLooseFiles } from '../../../functions/src/documents/media/removeFile';
import { MEGABYTE } from '../../../src/domain/documents/files';
import { receive, supplierXml } from '../../support/efactura';
import { unpacked } from '../../support/exports';
import { anInvoice } from '../../support/invoices';
import { anOwner } from '../../support/people';

async function allParts(actor, after = null) {
  const { file, bookmark } = await actor.call('exports', 'nextPart', { after });
  return [await unpacked(actor, file), ...(bookmark ? await allParts(actor, bookmark) : [])];
}

const recordsIn = bytes =>
  bytes
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
const storedIn = part => Object.keys(part).filter(name => name.startsWith('fisiere/'));

function aLargeDocument({ companyId, userId }, name) {
  return addReadyDocument(
    { company: { id: companyId }, userId, now: Date.now() },
    {
      name,
      bytes: Buffer.alloc(13 * MEGABYTE, name),
      mime: 'application/pdf',
      text: '',
      suggestion: { category: 'company', type: 'other', sure: true, purchase: null },
    },
  );
}

test('a small company’s records, people and files come in one part', async () => {
  const owner = await anOwner();
  const { id, lines } = await anInvoice(owner);
  await receive(owner);
  const [part, ...more] = await allParts(owner);

  expect(more).toEqual([]);
  expect(recordsIn(part['date/invoices-1.jsonl'])).toMatchObject([{ id, lines }]);
  expect(recordsIn(part['date/posts-1.jsonl'])[0].createdAt).toEqual(expect.any(Number));
  expect(recordsIn(part['date/people.jsonl'])).toEqual([
    { id: owner.userId, displayName: expect.any(String) },
  ]);
  expect(storedIn(part).map(name => part[name].toString())).toEqual([supplierXml()]);
});

test('what only the server may read is left out', async () => {
  const owner = await anOwner();
  await companyCollection(owner.companyId, 'generatedData').add({ values: [] });
  const [part] = await allParts(owner);

  expect(Object.keys(part)).not.toContain('date/generatedData-1.jsonl');
});

test('what one part cannot hold goes in the next, with nothing twice and no export inside another', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  await aLargeDocument(owner, 'unu');
  await aLargeDocument(owner, 'doi');
  const parts = await allParts(owner);
  const names = parts.flatMap(Object.keys);

  expect(parts.map(part => storedIn(part).length)).toEqual([1, 1]);
  expect(new Set(names).size).toBe(names.length);
  expect(names.filter(name => /documents|invoices/.test(name))).toEqual([
    'date/documents-1.jsonl',
    'date/invoices-2.jsonl',
  ]);
});

test('an export is swept away once it is a day old', async () => {
  const madeAt = Date.parse('2020-01-01T12:00Z');
  const owner = await anOwner();
  const { file } = await owner.at(madeAt).call('exports', 'nextPart', { after: null });
  await sweepLooseFiles(madeAt + 25 * 3_600_000);
  await expect(unpacked(owner, file)).rejects.toThrow('common.notFound');
});
