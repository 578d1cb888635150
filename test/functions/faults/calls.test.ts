import { inspect } from 'node:util';
import { db } from '../../../functions/src/core/firestore';
import { serve } from '../../../functions/src/core/serve';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { ALL_CALLS } from '../../support/calls';
import { resultOrRefusal, ROUNDS } from '../../support/damage';
import { aFullCompany } from '../../support/fullCompany';
import { moveToOwnProject, recordsIn, writeTimesIn } from '../../support/ownProject';
import { spoiled, validRequests } from './anyRequest';

const projectId = moveToOwnProject();

let accountant;
let known;
let originals;
let writeTimes;

beforeAll(async () => {
  const company = await aFullCompany();
  accountant = company.accountant;
  known = {
    ...company.ids,
    companyId: [accountant.companyId],
    userId: [company.client.userId, accountant.userId],
    series: ['GOR', 'PRO'],
  };
  writeTimes = await writeTimesIn(projectId);
  originals = await recordsIn(projectId);
});

/** Puts back what was written, so that each request meets the same company. Gives the paths. */
async function undoWrites() {
  const times = await writeTimesIn(projectId);
  const written = Object.keys({ ...writeTimes, ...times }).filter(
    path => times[path] !== writeTimes[path],
  );
  if (written.length > 0) {
    const batch = db.batch();
    written.forEach(path =>
      originals[path] ? batch.set(db.doc(path), originals[path]) : batch.delete(db.doc(path)),
    );
    await batch.commit();
    writeTimes = await writeTimesIn(projectId);
  }
  return written;
}

/** A wrong invitation code is counted, and a statement notes when its proposals were last made. */
function outlivesRefusal(path) {
  return path.includes('/codeTries/') || path.endsWith(`/bankStatements/${known.statementId[0]}`);
}

async function faultsAmong(requests, check) {
  const faults = [];
  for (const request of requests) {
    await check(request).catch(error =>
      faults.push(
        `${error.stack}\n${inspect(request, { depth: 5, maxStringLength: 40, maxArrayLength: 3 })}`,
      ),
    );
  }
  return faults;
}

test('a spoiled envelope or company id gets a clear answer', async () => {
  const request = { action: 'people', input: { companyId: accountant.companyId } };
  const send = wrong => resultOrRefusal(() => serve('companies', wrong, accountant, Date.now()));
  expect(await faultsAmong(spoiled(request), send)).toEqual([]);
});

describe.each(ALL_CALLS)('$name', ({ area, action, input: schema }) => {
  const requests = count =>
    validRequests(schema, known, count).map(request => ({
      ...request,
      companyId: accountant.companyId,
    }));

  async function send(input) {
    const { userId, email } = accountant;
    const served = resultOrRefusal(() =>
      serve(area, { action, input }, { userId, email }, accountant.now()),
    );
    const written = await served.then(undoWrites, undoWrites);
    const { refusal } = await served;
    const left = written.filter(path => !outlivesRefusal(path));
    if (refusal && left.length > 0) {
      throw new Error(`Refused with ${refusal.code}, yet wrote ${left}`);
    }
  }

  test('has a clear answer to any wrong, huge or missing field', async () => {
    const parse = request => resultOrRefusal(() => parseOrRefuse(schema, request));
    const wrongRequests = requests(3).flatMap(request => [...spoiled(request)]);
    expect(await faultsAmong(wrongRequests, parse)).toEqual([]);
  });

  test('does, or refuses whole, requests about missing records or with extreme values', async () => {
    expect(await faultsAmong(requests(8 * ROUNDS), send)).toEqual([]);
  });
});
