import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { queryOf } from '../../src/api/sources';
import { communityTemplatesSource, ownTemplatesSource } from '../../src/api/templates';
import { TEMPLATE_TYPES } from '../../src/domain/templates/docTypes';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../src/domain/templates/limits';
import { searchKeysOf } from '../../src/domain/text/searchKeys';
import { as, EVERYONE, given, isAllowed, whoMay } from '../support/rules';

const PATH = 'templates/letter';
const SIGNED_IN = EVERYONE.filter(who => who !== 'signedOut');

const template = (changes = {}) => ({
  ownerId: 'member',
  title: 'Recomandare',
  docType: 'other',
  bodyHtml: '<p>{{employee.name}}</p>',
  shared: false,
  checked: false,
  searchKeys: searchKeysOf('Recomandare'),
  updatedAt: serverTimestamp(),
  ...changes,
});

const save = (db, changes = {}) => setDoc(doc(db, PATH), template(changes));

test('only its owner creates a template', async () => {
  expect(await whoMay(save)).toEqual(['member']);
});

test.each([
  [false, ['member']],
  [true, SIGNED_IN],
])('a template with shared %s is read by %j', async (shared, readers) => {
  await given({ [PATH]: template({ shared }) });
  expect(await whoMay(db => getDoc(doc(db, PATH)))).toEqual(readers);
});

test.each([
  ['the community’s list', communityTemplatesSource(''), SIGNED_IN],
  ['a search of the community', communityTemplatesSource('reco'), SIGNED_IN],
  ['the member’s list', ownTemplatesSource('member', ''), ['member']],
  ['a search of the member’s', ownTemplatesSource('member', 'reco'), ['member']],
])('%s is open to those who may read all of it', async (_, source, readers) => {
  expect(await whoMay(db => getDocs(queryOf({ db }, source)))).toEqual(readers);
});

test('nobody lists every template', async () => {
  expect(await whoMay(db => getDocs(collection(db, 'templates')))).toEqual([]);
});

test('a shared template is edited and withdrawn only by its owner, and nobody takes it over', async () => {
  await given({ [PATH]: template({ shared: true }) });
  expect(await whoMay(db => save(db, { shared: true, title: 'Alta' }))).toEqual(['member']);
  expect(await whoMay(db => save(db, { ownerId: 'owner' }))).toEqual([]);
  expect(await whoMay(db => updateDoc(doc(db, PATH), { shared: false }))).toEqual(['member']);
});

test.each([
  ['member', true],
  ['accountant', false],
  ['signedOut', false],
])('whether %s may delete the member’s shared template is %s', async (who, allowed) => {
  await given({ [PATH]: template({ shared: true }) });
  expect(await isAllowed(deleteDoc(doc(as(who), PATH)))).toBe(allowed);
});

test('a checked template cannot be edited and stay checked', async () => {
  await given({ [PATH]: template({ checked: true }) });
  const edit = { bodyHtml: '<p>Alt text</p>', updatedAt: serverTimestamp() };
  expect(await whoMay(db => updateDoc(doc(db, PATH), edit))).toEqual([]);
});

test('the rules take every type and length that the app does', async () => {
  const longest = { title: 'ș'.repeat(MAX_TITLE_LENGTH), bodyHtml: 'ș'.repeat(MAX_BODY_LENGTH) };
  const db = as('member');
  const saves = TEMPLATE_TYPES.map(docType => isAllowed(save(db, { ...longest, docType })));
  expect(await Promise.all(saves)).not.toContain(false);
});

test.each([
  ['the checked mark', { checked: true }],
  ['no owner, like a ready-made one', { ownerId: null }],
  ['an author’s name', { authorName: 'Ana Pop' }],
  ['a payroll type', { docType: 'payslip' }],
  ['no title', { title: '' }],
  ['too long a text', { bodyHtml: 'a'.repeat(MAX_BODY_LENGTH + 1) }],
  ['a text hidden among its search keys', { searchKeys: { a: 'text' } }],
  ['an outsize search key', { searchKeys: { ['a'.repeat(1201)]: true } }],
  ['a date that would keep it on top', { updatedAt: new Date('2099-01-01') }],
])('a template with %s is refused', async (_, changes) => {
  expect(await isAllowed(save(as('member'), changes))).toBe(false);
});
