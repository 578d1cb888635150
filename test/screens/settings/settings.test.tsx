import { act, waitFor } from '@testing-library/react-native';
import { field, fill, openAppAs, press, see } from '../../support/app';
import { openFeed, writePost } from '../../support/feedScreens';
import { askedForDeletion, deletionRequestOf, profileOf } from '../../support/firms';
import { anInvoice } from '../../support/invoices';
import { aMemberOf, anEntrepreneur, anOwner } from '../../support/people';
import { openSettingsAs } from '../../support/settings';

async function askForDeletion(password) {
  await press('Ștergerea contului');
  await see(/Nimeni nu va mai putea deschide firma/);
  await press('Cere ștergerea contului');
  await fill({ Parolă: password });
  await press('Trimite cererea');
}

test('with no company open, the name, a notification and the language are changed', async () => {
  const user = await anEntrepreneur();
  await openSettingsAs(user);
  await press('Modifică numele');
  await fill({ 'Numele tău': ' Ana Popescu ' });
  await press('Salvează');
  await see('Ana Popescu');
  await press('Facturi restante');
  await press('English');

  expect(await field('Overdue invoices')).not.toBeChecked();
  const changed = { displayName: 'Ana Popescu', mutedKinds: ['overdue'], language: 'en' };
  await waitFor(async () => expect(await profileOf(user)).toMatchObject(changed));
});

test('offline, saving a name says that it needs a connection and keeps the text', async () => {
  const { device } = await openSettingsAs(await anEntrepreneur());
  await press('Modifică numele');
  act(() => device.setOnline(false));
  await fill({ 'Numele tău': 'Ana Popescu' });
  await press('Salvează');
  await see(/are nevoie de internet/);
  expect(await field('Numele tău')).toHaveDisplayValue('Ana Popescu');
});

test('a line of the audit trail names its author, who has left, and opens its subject', async () => {
  const owner = await anOwner();
  const member = await aMemberOf(owner);
  await anInvoice(member, { notes: 'Livrare la sediu' });
  await member.call('firms', 'removeMember', { userId: member.userId });
  await openSettingsAs(owner);
  await press('Jurnalul modificărilor');
  await see(/^Vlad Ene · \d\d\.\d\d\.\d{4}, \d\d:\d\d$/);
  await press(/^A emis/);
  expect(await see('Livrare la sediu')).toBeOnTheScreen();
});

test('signing out warns of a message that has not been sent', async () => {
  const { device } = await openAppAs(await anOwner());
  await press('Flux');
  act(() => device.setOnline(false));
  await press('Scrie un mesaj');
  await fill({ Mesaj: 'Bună ziua' });
  await press('Publică');
  await see('În așteptare');
  await press('Setări');
  await press('Ieși din cont');
  await see(/nu s-a trimis încă/);
  await press('Ieși din cont');
  expect(await see('Bine ai venit')).toBeOnTheScreen();
});

test('a wrong password makes no deletion request', async () => {
  const owner = await anOwner();
  await openSettingsAs(owner);
  await askForDeletion('not-the-one');
  await see('Parola nu este corectă.');
  expect(await deletionRequestOf(owner)).toBeUndefined();
});

test('a deletion is requested with the password, and can be withdrawn', async () => {
  const owner = await anOwner();
  await openSettingsAs(owner);
  await askForDeletion(owner.password);
  await see('Contul urmează să fie șters');
  expect(await deletionRequestOf(owner)).toMatchObject({ status: 'pending' });

  await press('Retrage cererea');
  await see(/Cererea a fost retrasă/);
  expect(await deletionRequestOf(owner)).toBeUndefined();
});

test('signing out after a deletion request takes the unsent message too, and says so', async () => {
  const owner = await anOwner();
  await askedForDeletion(owner, 0);
  const { device } = await openAppAs(owner);
  const saved = () => [...device.stored.values()].join();
  await waitFor(() => expect(saved()).toContain('startedAt'));
  await openFeed();
  act(() => device.setOnline(false));
  await writePost('Rămas bun');
  await press('Setări');
  await see('Contul urmează să fie șters');
  await press('Ieși din cont');
  await see(/încă netrimise se șterg acum/);
  await press('Ieși din cont');
  await waitFor(() => expect(saved()).not.toContain('Rămas bun'));
});
