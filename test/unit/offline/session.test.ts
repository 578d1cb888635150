import { setImmediate as settle } from 'node:timers/promises';
import { followSession } from '../../../src/services/session';
import { createSessionStore } from '../../../src/store/sessionStore';
import { aStorage } from '../../support/storage';

const ana = { uid: 'ana', email: 'ana@raboj.test' };

/** Who the app takes to be signed in, after a start during which Firebase names those users. */
async function userAfterStart(storage, named) {
  const auth = { onAuthStateChanged: listener => named.forEach(user => listener(user)) };
  const session = createSessionStore();
  followSession({ firebase: { auth }, device: { storage, watchConnection() {} } }, session);
  await settle();
  return session.getState().user;
}

test.each([
  ['knows its last user', [ana], { id: 'ana', email: ana.email }],
  ['does not bring back a user who signed out', [ana, null], undefined],
])('while Firebase waits for the network, the app %s', async (_, lastTime, user) => {
  const storage = aStorage();
  await userAfterStart(storage, lastTime);
  expect(await userAfterStart(storage, [])).toEqual(user);
});
