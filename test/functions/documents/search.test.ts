import { Firestore, Query } from 'firebase-admin/firestore';
import { PAGE_SIZE } from '../../../functions/src/documents/search/search';
import { aDocument, namesFound, searchPage } from '../../support/documents';
import { anOwner } from '../../support/people';

async function addMany(owner, count, text) {
  for (let n = 0; n < count; n++) {
    await aDocument(owner, { name: `Nr ${n}`, text });
  }
}

async function recordsReadBy(work) {
  const queries = jest.spyOn(Query.prototype, 'get');
  const gets = jest.spyOn(Firestore.prototype, 'getAll');
  await work();
  const pages = await Promise.all(queries.mock.results.map(({ value }) => value));
  const count = pages.reduce((sum, page) => sum + page.size, gets.mock.calls.flat().length);
  jest.restoreAllMocks();
  return count;
}

describe('among a few documents', () => {
  let owner;

  beforeAll(async () => {
    owner = await anOwner();
    const receipt = { category: 'accounting', type: 'tillReceipt' };
    await aDocument(owner.on('2026-01-10'), {
      name: 'Sediu',
      text: 'Contract de închiriere, Braşov',
      type: 'lease',
    });
    await aDocument(owner.at(Date.parse('2026-01-31T22:30Z')), {
      name: 'Bon',
      text: 'Brașov RO31415920 electrocasnice',
      ...receipt,
    });
    const { id } = await aDocument(owner.on('2026-03-05'), {
      name: 'Vechi',
      text: 'Contract Brasov',
    });
    await owner.call('documents', 'archive', { documentId: id });
  });

  test.each([
    ['Brașov', ['Bon', 'Sediu']],
    ['BRASOV', ['Bon', 'Sediu']],
    ['inchir', ['Sediu']],
    ['sediu contract', ['Sediu']],
    ['bon contract', []],
    ['31415920', ['Bon']],
    ['electrocasnice', ['Bon']],
    ['electrocasnicul', []],
    ['chiriere', []],
  ])('"%s" finds %j', async (typed, names) => {
    expect(await namesFound(owner, typed)).toEqual(names);
  });

  test.each([
    [{ category: 'accounting' }, ['Bon']],
    [{ type: 'lease' }, ['Sediu']],
    [{ archived: true }, ['Vechi']],
    [{ archived: null }, ['Vechi', 'Bon', 'Sediu']],
    [{ from: '2026-02-01' }, ['Bon']],
    [{ to: '2026-01-31' }, ['Sediu']],
    [{ category: 'company', type: 'lease', from: '2026-01-10', to: '2026-01-10' }, ['Sediu']],
  ])('the filters %j leave %j, with or without words', async (filters, names) => {
    expect(await namesFound(owner, 'brasov', filters)).toEqual(names);
    expect(await namesFound(owner, '', filters)).toEqual(names);
  });

  test('someone outside the company cannot search it', async () => {
    const outsider = (await anOwner()).in(owner.companyId);
    await expect(searchPage(outsider, 'contract')).rejects.toThrow('common.forbidden');
  });
});

test('a search follows a new name and a new category', async () => {
  const owner = await anOwner();
  const { id: documentId } = await aDocument(owner, { name: 'Scanare', text: 'Concediu' });
  await owner.call('documents', 'rename', { documentId, name: 'Cererea Anei' });
  await owner.call('documents', 'confirm', { documentId, category: 'hr', type: 'leaveRequest' });

  expect(await namesFound(owner, 'anei concediu', { category: 'hr' })).toEqual(['Cererea Anei']);
  expect(await namesFound(owner, 'scanare')).toEqual([]);
});

test('a text too long for one record is found by its first and last words together', async () => {
  const owner = await anOwner();
  const codes = Array.from({ length: 14_000 }, (_, n) => `k${n.toString(36)}`).join(' ');
  const text = `Deschidere ${codes} ${'plată '.repeat(180_000)} zimbru`;
  expect(await aDocument(owner, { name: 'Extras', text })).toMatchObject({
    indexParts: 2,
    textParts: 6,
  });

  expect(await namesFound(owner, 'extras deschidere zimbru')).toEqual(['Extras']);
  expect(await namesFound(owner, 'zimbru')).toEqual(['Extras']);
  expect(await namesFound(owner, 'deschidere urs')).toEqual([]);
});

test('the pages of a search hold every hit once', async () => {
  const owner = await anOwner();
  await addMany(owner.on('2026-05-04'), PAGE_SIZE + 1, 'Aviz');

  const first = await searchPage(owner, 'aviz');
  const second = await searchPage(owner, 'aviz', {}, first.next);

  const ids = [...first.documents, ...second.documents].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([
    PAGE_SIZE + 1,
    PAGE_SIZE + 1,
    null,
  ]);
});

test('a search reads no more records when there are more documents that it does not find', async () => {
  const owner = await anOwner();
  const search = () => searchPage(owner, 'cherestea stejar');
  await addMany(owner, 2, 'Cherestea de stejar');
  const before = await recordsReadBy(search);

  await addMany(owner, 8, 'Cherestea de fag');

  expect([before, await recordsReadBy(search)]).toEqual([8, 8]);
});
