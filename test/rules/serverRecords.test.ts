import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { EXPORTED_RECORDS } from '../../functions/src/exports/allRecords';
import { given, INSIDERS, whoMay } from '../support/rules';

const READ_BY_INSIDERS = [
  'attendance',
  'attendanceMonths',
  'audit',
  'bankPages',
  'bankStatements',
  'bookEvents',
  'customers',
  'documents',
  'employees',
  'generatedDocuments',
  'invoices',
  'issuedDrafts',
  'items',
  'ledger',
  'payrollRuns',
  'payslips',
  'personnelFiles',
  'purchases',
  'reports',
  'series',
  'statementLines',
];
const READ_BY_NOBODY = [
  'anythingElse',
  'bankClaims',
  'documentIndex',
  'documentTexts',
  'fileChunks',
  'files',
  'generatedData',
  'paperCounters',
  'paperDefaults',
  'wageMonths',
];

const TOP_LEVEL_READ_BY_NOBODY = ['invitations', 'looseCopies', 'readings'];

describe.each([
  ...READ_BY_INSIDERS.map(name => [`companies/ours/${name}`, 'the company’s people', INSIDERS]),
  ...READ_BY_NOBODY.map(name => [`companies/ours/${name}`, 'no phone', []]),
  ...TOP_LEVEL_READ_BY_NOBODY.map(name => [name, 'no phone', []]),
])('%s', (path, audience, readers) => {
  beforeEach(() => given({ [`${path}/one`]: { amount: 1 } }));

  test(`can be read by ${audience}`, async () => {
    expect(await whoMay(db => getDoc(doc(db, path, 'one')))).toEqual(readers);
    expect(await whoMay(db => getDocs(collection(db, path)))).toEqual(readers);
  });

  test('can be written by no phone', async () => {
    expect(await whoMay(db => setDoc(doc(db, path, 'two'), { amount: 2 }))).toEqual([]);
    expect(await whoMay(db => updateDoc(doc(db, path, 'one'), { amount: 2 }))).toEqual([]);
    expect(await whoMay(db => deleteDoc(doc(db, path, 'one')))).toEqual([]);
  });
});

test('the export of all records holds those that the company’s people can read, and no others', () => {
  const writtenByPhones = ['drafts', 'posts', 'receipts'];

  expect(EXPORTED_RECORDS).toEqual([...READ_BY_INSIDERS, ...writtenByPhones].sort());
});
