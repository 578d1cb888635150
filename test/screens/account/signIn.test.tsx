import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { PROJECT_ID } from '../../../dev/ports';
import { field, fill, press, see, startApp } from '../../support/app';
import { aClient } from '../../support/clients';
import { aFakeDevice } from '../../support/fakeDevice';
import { aCuttableNetwork } from '../../support/network';
import { anEmail, anEntrepreneur } from '../../support/people';

async function signIn({ email, password }) {
  await fill({ 'E-mail': email, Parolă: password });
  await press('Intră în cont');
}

test('an address typed with capitals and spaces signs in', async () => {
  const { email, password } = await anEntrepreneur();
  startApp();
  await signIn({ email: ` ${email.toUpperCase()} `, password });
  expect(await see('Firmele tale')).toBeOnTheScreen();
});

test('a wrong password is named, with a retry, and the form stays filled', async () => {
  const { email } = await anEntrepreneur();
  startApp();
  await signIn({ email, password: 'not-the-one' });
  await see('E-mailul sau parola nu sunt corecte.');
  expect(await see('Reîncearcă')).toBeOnTheScreen();
  expect(await field('E-mail')).toHaveDisplayValue(email);
});

test('correcting a field takes away the retry, which would send the old value', async () => {
  const { email, password } = await anEntrepreneur();
  startApp();
  await signIn({ email, password: 'not-the-one' });
  await see('Reîncearcă');
  await fill({ Parolă: password });
  expect(screen.queryByText('Reîncearcă')).toBeNull();
});

test('a sign-in that could not reach the server goes through on retry', async () => {
  const [user, network] = await Promise.all([anEntrepreneur(), aCuttableNetwork()]);
  startApp({ firebase: aClient(network.ports) });
  network.cut();
  await signIn(user);
  await see(/Serverul nu răspunde/);
  network.restore();
  await press('Reîncearcă');
  expect(await see('Firmele tale')).toBeOnTheScreen();
});

test('an accountant signs up with their firm and is asked for a first company', async () => {
  startApp();
  await press('Creează un cont');
  await press('Cabinet contabil');
  await fill({
    'Numele tău': 'Dan Ilie',
    'Numele cabinetului': 'Ilie Conta',
    'E-mail': anEmail(),
    Parolă: 'parola-de-test',
  });
  await press('Creează contul');
  expect(await see('Adaugă prima ta firmă')).toBeOnTheScreen();
});

test('a sign-up that was cut short is finished at the next sign-in', async () => {
  const credentials = { email: anEmail(), password: 'parola-de-test' };
  await getAuth().createUser(credentials);
  startApp();
  await signIn(credentials);
  await fill({ 'Numele tău': 'Ana Pop' });
  await press('Continuă');
  expect(await see('Adaugă prima ta firmă')).toBeOnTheScreen();
});

test('a password reset is mailed to the address typed at sign-in', async () => {
  const { email } = await anEntrepreneur();
  startApp();
  await fill({ 'E-mail': email });
  await press('Am uitat parola');
  await press('Trimite linkul');
  await see(/linkul este pe drum/);
  const mails = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await mails.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a phone set to another language gets English', async () => {
  startApp({ device: aFakeDevice({ languageCode: 'hu' }) });
  expect(await see('Sign in')).toBeOnTheScreen();
});
