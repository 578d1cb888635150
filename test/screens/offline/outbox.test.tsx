import { screen, waitFor } from '@testing-library/react-native';
import { companyCollection } from '../../../functions/src/core/firestore';
import { signIn, signOut } from '../../../src/api/account';
import { writeFeedChange } from '../../../src/api/feedChanges';
import { closeApp, fill, press, see, seeNoMore, startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { storedPosts } from '../../support/feed';
import { openAppOnCuttableNetwork, openFeed, writePost } from '../../support/feedScreens';
import { aMemberOf, anAccountantAndClient, anOwner } from '../../support/people';

const keysUnder = (prefix, { stored }) => [...stored.keys()].filter(key => key.startsWith(prefix));
const outboxEmpties = device => waitFor(() => expect(keysUnder('outbox/', device)).toEqual([]));
const textsIn = async user => (await storedPosts(user)).map(post => post.text ?? post.event.name);

async function aPhoneWithWaitingPosts(user, ...texts) {
  const phone = await openAppOnCuttableNetwork(user);
  await openFeed();
  phone.goOffline();
  for (const text of texts) {
    await writePost(text);
  }
  return phone;
}

async function restartOnline(user, { device }) {
  closeApp();
  device.setOnline(true);
  startApp({ firebase: await aClientOf(user), device });
  await outboxEmpties(device);
}

test('three posts, a draft and a photo outlive the app, and arrive once and in order', async () => {
  const owner = await anOwner();
  const phone = await aPhoneWithWaitingPosts(owner, 'Unu', 'Doi');
  const photo = phone.device.addFile(
    'bon.jpg',
    'image/jpeg',
    Buffer.from('ffd8ffe000104a464946', 'hex'),
  );
  phone.device.pickers.takePhoto.mockResolvedValue([photo]);
  await press('Scrie un mesaj');
  await fill({ Mesaj: 'Trei' });
  await press('Atașează un fișier');
  await press('Fotografiază');
  await screen.findByLabelText('Scoate fișierul atașat');
  await press('Publică');
  await press('Facturare');
  await press('Factură nouă');
  await fill({ Descriere: 'Masă din stejar' });
  await press('Salvează ciorna');
  await seeNoMore('Salvează ciorna');

  await restartOnline(owner, phone);
  expect(await textsIn(owner)).toEqual(['Unu', 'Doi', 'documentUploaded', 'Trei']);
  expect((await companyCollection(owner.companyId, 'drafts').get()).size).toBe(1);
});

test('a post whose reply was lost is not repeated, and the queue goes on', async () => {
  const owner = await anOwner();
  const phone = await aPhoneWithWaitingPosts(owner, 'Unu', 'Doi');
  const [first] = keysUnder('outbox/', phone.device);
  const { payload } = JSON.parse(phone.device.stored.get(first)).value;
  await writeFeedChange(await aClientOf(owner), owner.companyId, owner.userId, payload);

  phone.goOnline();
  await outboxEmpties(phone.device);
  expect(await textsIn(owner)).toEqual(['Unu', 'Doi']);
});

test('saved copies that cannot be read stop neither the app nor its outbox', async () => {
  const owner = await anOwner();
  const phone = await aPhoneWithWaitingPosts(owner, 'Unu');
  keysUnder('cache/', phone.device).forEach(key => phone.device.stored.set(key, '{"vers'));
  await restartOnline(owner, phone);
  await see('Gorun Mobilă SRL');
  expect(await textsIn(owner)).toEqual(['Unu']);
});

test('the next user neither sees nor sends a post in flight, which waits for its author', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const { firebase, device, network } = await openAppOnCuttableNetwork(client);
  await openFeed();
  network.cut();
  await writePost('Al Anei');
  await signOut(firebase);
  await see('Intră în cont');

  network.restore();
  await signIn(firebase, accountant);
  await press('Gorun Mobilă SRL');
  await openFeed();
  await see('Nimic în flux, deocamdată');
  expect(keysUnder(`cache/${client.userId}`, device)).toEqual([]);

  await signOut(firebase);
  await signIn(firebase, client);
  await outboxEmpties(device);
  expect(await storedPosts(client)).toMatchObject([{ text: 'Al Anei', authorId: client.userId }]);
});

test('a post for a company that was lost meanwhile is pointed out, and can be deleted', async () => {
  const owner = await anOwner();
  const member = await aMemberOf(owner);
  const phone = await aPhoneWithWaitingPosts(member, 'Prea târziu');
  await owner.call('firms', 'removeMember', { userId: member.userId });

  phone.goOnline();
  await see(/nu s-a trimis, pentru că nu mai ai acces/);
  await press('Șterge de pe telefon');
  await press('Șterge');
  await outboxEmpties(phone.device);
  expect(await storedPosts(owner)).toEqual([]);
});
