import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { given, whoMay } from '../support/rules';

describe.each(['invitations', 'users/accountant/codeTries'])('in %s', path => {
  const record = { firmId: 'firm', invitedBy: 'accountant' };

  test.each([
    ['get', db => getDoc(doc(db, path, 'one'))],
    ['list', db => getDocs(collection(db, path))],
    ['create', db => setDoc(doc(db, path, 'two'), record)],
    ['delete', db => deleteDoc(doc(db, path, 'one'))],
  ])('no phone can %s', async (_, request) => {
    await given({ [`${path}/one`]: record });
    expect(await whoMay(request)).toEqual([]);
  });
});
