import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { as, given, isAllowed, whoMay } from '../support/rules';

const PATH = 'deletionRequests/owner';
const REQUEST = {
  userId: 'owner',
  createdAt: serverTimestamp(),
  status: 'pending',
  startedAt: null,
};

function request(who, minutesSinceSignIn, changes = {}) {
  const db = as(who, { auth_time: Math.floor(Date.now() / 1000) - minutesSinceSignIn * 60 });
  return isAllowed(setDoc(doc(db, PATH), { ...REQUEST, ...changes }));
}

test.each([
  ['its user, who has just signed in', true, 'owner', 1],
  ['its user, who signed in a while ago', false, 'owner', 6],
  ['somebody else', false, 'accountant', 1],
])('a deletion request by %s is allowed: %s', async (_, allowed, who, minutes) => {
  expect(await request(who, minutes)).toBe(allowed);
});

test.each([
  { userId: 'member' },
  { createdAt: new Date(0) },
  { status: 'done' },
  { startedAt: 1 },
  { reason: 'none' },
])('a deletion request with %j is refused', async changes =>
  expect(await request('owner', 1, changes)).toBe(false),
);

test('only its user sees and withdraws a request, and nobody changes it', async () => {
  await given({ [PATH]: REQUEST });
  expect(await whoMay(db => getDoc(doc(db, PATH)))).toEqual(['owner']);
  expect(await whoMay(db => getDocs(collection(db, 'deletionRequests')))).toEqual([]);
  expect(await whoMay(db => updateDoc(doc(db, PATH), { createdAt: new Date(0) }))).toEqual([]);
  expect(await whoMay(db => deleteDoc(doc(db, PATH)))).toEqual(['owner']);
});

test('a request that the job has started cannot be withdrawn', async () => {
  await given({ [PATH]: { ...REQUEST, startedAt: 1 } });
  expect(await whoMay(db => deleteDoc(doc(db, PATH)))).toEqual([]);
});

test('a query for a user’s deletion request is answered only to that user', async () => {
  const own = db =>
    getDocs(query(collection(db, 'deletionRequests'), where('userId', '==', 'owner')));
  expect(await whoMay(own)).toEqual(['owner']);
});
