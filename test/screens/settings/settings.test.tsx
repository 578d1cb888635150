import { act, waitFor } from '@testing-library/react-native';
import { field, fill, openAppAs, press, see } from '../../support/app';
import { profileOf } from '../../support/firms';
import { anInvoice } from '../../support/invoices';
import { aMemberOf, anEntrepreneur, anOwner } from '../../support/people';
import { openSettingsAs } from '../../support/settings';

const expectProfile = (user, fields) =>
  waitFor(async () => expect(await profileOf(user)).toMatchObject(fields));

test('with no company open, the name can be changed', async () => {
  const user = await anEntrepreneur();
  await openSettingsAs(user);
  await press('Modifică numele');
  await fill({ 'Numele tău': ' Ana Popescu ' });
  await press('Salvează');
  await see('Ana Popescu');
  await expectProfile(user, { displayName: 'Ana Popescu' });
});

test('a muted notification stays muted when the language changes', async () => {
  const user = await anEntrepreneur();
  await openSettingsAs(user);
  await press('Facturi restante');
  await press('English');
  expect(await field('Overdue invoices')).not.toBeChecked();
  await expectProfile(user, { mutedKinds: ['overdue'], language: 'en' });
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
