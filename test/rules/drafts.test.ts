import { collection, deleteDoc, doc, getDocs, setDoc } from 'firebase/firestore';
import { aDraftRecord, aLine } from '../support/invoiceRecords';
import { as, given, INSIDERS, isAllowed, whoMay } from '../support/rules';

const { id, ...DRAFT } = aDraftRecord({ ownerId: 'member' });
const PATH = `companies/ours/drafts/${id}`;

const save = (db, changes = {}) => setDoc(doc(db, PATH), { ...DRAFT, ...changes });

test('the company’s people read its drafts', async () => {
  expect(await whoMay(db => getDocs(collection(db, 'companies/ours/drafts')))).toEqual(INSIDERS);
});

test('only its owner creates a draft', async () => {
  expect(await whoMay(save)).toEqual(['member']);
});

test('an outsider cannot create a draft, even in their own name', async () => {
  expect(await isAllowed(save(as('outsider'), { ownerId: 'outsider' }))).toBe(false);
});

test('only its owner edits a draft, and nobody takes it over', async () => {
  await given({ [PATH]: DRAFT });
  expect(await whoMay(db => save(db, { notes: 'Avans' }))).toEqual(['member']);
  expect(await whoMay(db => save(db, { ownerId: 'owner' }))).toEqual([]);
});

test.each([
  ['member', true],
  ['owner', false],
  ['accountant', false],
  ['outsider', false],
  ['signedOut', false],
])('whether %s may delete the member’s draft is %s', async (who, allowed) => {
  await given({ [PATH]: DRAFT });
  expect(await isAllowed(deleteDoc(doc(as(who), PATH)))).toBe(allowed);
});

test('deleting a draft that is already gone succeeds', async () => {
  expect(await whoMay(db => deleteDoc(doc(db, PATH)))).toEqual(INSIDERS);
});

test('a draft that was issued cannot be saved again', async () => {
  await given({ [`companies/ours/issuedDrafts/${id}`]: { fullNumber: 'GOR 0001' } });
  expect(await whoMay(save)).toEqual([]);
});

test.each([
  ['a number', { number: 8 }],
  ['an unknown type', { type: 'storno' }],
  ['a path for a customer', { customerId: '../theirs' }],
  ['a date that is none', { issueDate: '12.01.2027' }],
  ['31 February', { dueDate: '2027-02-31' }],
  ['a time of saving that no calendar reaches', { savedAt: 9e15 }],
  ['201 lines', { lines: Array(201).fill(aLine()) }],
  ['notes that are too long', { notes: 'x'.repeat(301) }],
])('a draft with %s is refused', async (_, changes) => {
  expect(await isAllowed(save(as('member'), changes))).toBe(false);
});
