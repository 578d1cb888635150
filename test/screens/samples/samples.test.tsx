import { waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { seeFigure } from '../../support/dashboard';
import { aFakeDevice } from '../../support/fakeDevice';
import { aFunctionsProcess } from '../../support/functionsProcess';
import { aCuttableNetwork } from '../../support/network';
import { moveToOwnProject, recordsIn } from '../../support/ownProject';
import { loadSample, readSample, sampledVersions } from '../../support/samples';
import { addSamplePhoto, ONLINE_STOPS, SAVED_STOPS, visit } from './tour';

const projectId = moveToOwnProject();

let functions;

beforeAll(async () => {
  functions = await aFunctionsProcess(projectId);
});

describe.each(sampledVersions())('with what version %s stored', version => {
  let login;

  beforeAll(async () => {
    const { userId, email } = await loadSample(version, projectId);
    login = { email, password: 'parola-de-test' };
    await getAuth().deleteUsers([userId]);
    await getAuth().createUser({ uid: userId, ...login });
  });

  /** Starts today's app on a phone that has those of the sample's keys. */
  async function startPhone(keys, { online }) {
    const network = await aCuttableNetwork(functions.ports);
    const firebase = await aClientOf(login, network.ports, projectId);
    const device = aFakeDevice();
    Object.entries(readSample(version).phone)
      .filter(([key]) => keys.test(key))
      .forEach(([key, value]) => device.stored.set(key, JSON.stringify(value)));
    addSamplePhoto(device);
    if (!online) {
      network.cut();
      device.setOnline(false);
    }
    return startApp({ firebase, device });
  }

  test.each([...SAVED_STOPS, ...ONLINE_STOPS])('the server shows %s', async (_, ...stop) => {
    await startPhone(/chosenCompany/, { online: true });
    expect(await visit(...stop)).toBeOnTheScreen();
  });

  test('a phone with no network opens on its saved dashboard', async () => {
    await startPhone(/^/, { online: false });
    expect(await seeFigure('Creanțe', '100,00')).toBeOnTheScreen();
  });

  test.each(SAVED_STOPS)('a phone with no network shows %s', async (_, ...stop) => {
    await startPhone(/^/, { online: false });
    expect(await visit(...stop)).toBeOnTheScreen();
  });

  test('the work that waited in the outbox is sent', async () => {
    const { device } = await startPhone(/^/, { online: true });
    await waitFor(() => expect([...device.stored.keys()].join()).not.toContain('outbox/'));

    expect(Object.values(await recordsIn(projectId))).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ text: 'Scris fără semnal' }),
        expect.objectContaining({ name: 'bon', mime: 'image/jpeg' }),
        expect.objectContaining({
          lines: [expect.objectContaining({ description: 'Masă din stejar' })],
        }),
      ]),
    );
  });
});
