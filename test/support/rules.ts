import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { LOOPBACK, portsFor } from '../../dev/ports';

/**
 * Every rules test starts from this cast. `owner` and `member` belong to company `ours`, and
 * `accountant` works in its firm. `outsider` owns a company with no firm, `rival` works in another
 * firm, and `signedOut` is nobody.
 */
export const INSIDERS = ['owner', 'member', 'accountant'];
const STRANGERS = ['outsider', 'rival', 'signedOut'];
export const EVERYONE = [...INSIDERS, ...STRANGERS];

const profile = (role, firmId) => ({
  displayName: 'Ana Pop',
  language: 'ro',
  mutedKinds: [],
  role,
  firmId,
});

const CAST = {
  'users/owner': profile('entrepreneur', null),
  'users/member': profile('entrepreneur', null),
  'users/accountant': profile('accountant', 'firm'),
  'users/outsider': profile('entrepreneur', null),
  'users/rival': profile('accountant', 'rivalFirm'),
  'firms/firm': { name: 'Ilie Conta SRL', adminUserIds: ['accountant'] },
  'companies/ours': {
    firmId: 'firm',
    ownerUserId: 'owner',
    memberUserIds: ['owner', 'member'],
    lockedThrough: null,
  },
  'companies/theirs': {
    firmId: null,
    ownerUserId: 'outsider',
    memberUserIds: ['outsider'],
    lockedThrough: null,
  },
};

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: {
      host: LOOPBACK,
      port: portsFor('test').firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await given(CAST);
});

afterAll(() => environment.cleanup());

/** Stores records by path, as the server would. */
export function given(records) {
  return environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    await Promise.all(Object.entries(records).map(([path, data]) => setDoc(doc(db, path), data)));
  });
}

/** Firestore as that member of the cast sees it. */
export function as(who, claims = {}) {
  const context =
    who === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(who, claims);
  return context.firestore();
}

/** Whether the rules let a request through. Any other failure is thrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Those of the cast for whom the rules let a request through. */
export async function whoMay(request) {
  const allowed = await Promise.all(EVERYONE.map(who => isAllowed(request(as(who)))));
  return EVERYONE.filter((_, index) => allowed[index]);
}
