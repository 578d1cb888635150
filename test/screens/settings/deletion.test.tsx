import { act, waitFor } from '@testing-library/react-native';
import { fill, openAppAs, press, savedOn, see } from '../../support/app';
import { openFeed, writePost } from '../../support/feedScreens';
import { askedForDeletion, deletionRequestOf } from '../../support/firms';
import { anOwner } from '../../support/people';
import { openSettingsAs } from '../../support/settings';

async function askForDeletion(password) {
  await press('Ștergerea contului');
  await see(/Nimeni nu va mai putea deschide firma/);
  await press('Cere ștergerea contului');
  await fill({ Parolă: password });
  await press('Trimite cererea');
}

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
  await waitFor(() => expect(savedOn(device)).toContain('startedAt'));
  await openFeed();
  act(() => device.setOnline(false));
  await writePost('Rămas bun');
  await press('Setări');
  await see('Contul urmează să fie șters');
  await press('Ieși din cont');
  await see(/încă netrimise se șterg acum/);
  await press('Ieși din cont');
  await waitFor(() => expect(savedOn(device)).not.toContain('Rămas bun'));
});
