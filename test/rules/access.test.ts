import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { companiesSource } from '../../src/api/companies';
import { readList } from '../../src/api/read';
import { as, given, INSIDERS, isAllowed, whoMay } from '../support/rules';

describe('a profile', () => {
  test('is read only by its owner', async () => {
    expect(await whoMay(db => getDoc(doc(db, 'users/owner')))).toEqual(['owner']);
  });

  test('takes a name, a language and notification choices only from its owner', async () => {
    const changes = { displayName: 'Ana Ionescu', language: 'en', mutedKinds: ['overdue'] };
    expect(await whoMay(db => updateDoc(doc(db, 'users/owner'), changes))).toEqual(['owner']);
  });

  test.each([
    { role: 'accountant' },
    { plan: 'premium' },
    { firmId: 'firm' },
    { email: 'other@raboj.test' },
    { displayName: '' },
    { displayName: 'a'.repeat(81) },
    { language: 'fr' },
    { mutedKinds: ['everything'] },
  ])('is refused with %j in it', async changes => {
    expect(await isAllowed(updateDoc(doc(as('owner'), 'users/owner'), changes))).toBe(false);
  });

  test('is not created from a phone', async () => {
    const profile = { displayName: 'Nou', language: 'ro', mutedKinds: [] };
    expect(await isAllowed(setDoc(doc(as('newcomer'), 'users/newcomer'), profile))).toBe(false);
  });

  test('is not deleted from a phone', async () => {
    expect(await whoMay(db => deleteDoc(doc(db, 'users/owner')))).toEqual([]);
  });
});

describe('a firm', () => {
  test('is read only by its accountants', async () => {
    expect(await whoMay(db => getDoc(doc(db, 'firms/firm')))).toEqual(['accountant']);
  });

  test('is written by no phone', async () => {
    expect(
      await whoMay(db => updateDoc(doc(db, 'firms/firm'), { adminUserIds: ['rival'] })),
    ).toEqual([]);
  });
});

describe('a company', () => {
  test('is read by its members and its firm', async () => {
    expect(await whoMay(db => getDoc(doc(db, 'companies/ours')))).toEqual(INSIDERS);
  });

  test('with no firm is closed to others who have none', async () => {
    expect(await whoMay(db => getDoc(doc(db, 'companies/theirs')))).toEqual(['outsider']);
  });

  test('is not found by asking for all that have no firm', async () => {
    expect(
      await whoMay(db => getDocs(query(collection(db, 'companies'), where('firmId', '==', null)))),
    ).toEqual([]);
  });

  test('is written by no phone', async () => {
    expect(
      await whoMay(db => updateDoc(doc(db, 'companies/ours'), { memberUserIds: ['outsider'] })),
    ).toEqual([]);
  });

  test('closes to a member the moment they are removed', async () => {
    await given({ 'companies/ours': { firmId: 'firm', memberUserIds: ['owner'] } });
    expect(await whoMay(db => getDocs(collection(db, 'companies/ours/invoices')))).toEqual([
      'owner',
      'accountant',
    ]);
  });

  test.each([
    ['member', null, ['ours']],
    ['accountant', 'firm', ['ours']],
    ['outsider', null, ['theirs']],
    ['rival', 'rivalFirm', []],
  ])('list holds only what the %s may open', async (id, firmId, ids) => {
    const companies = await readList({ db: as(id) }, companiesSource({ id, firmId }), 10);
    expect(companies.map(company => company.id)).toEqual(ids);
  });
});
