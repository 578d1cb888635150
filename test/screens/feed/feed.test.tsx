import { screen, waitFor } from '@testing-library/react-native';
import { postsOf } from '../../../functions/src/feed/records';
import { postsSource } from '../../../src/api/feed';
import { watchList } from '../../../src/api/watch';
import { closeApp, fill, openAppAs, press, see, seeNoMore } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { commentAs, mention, postAs, storedPosts } from '../../support/feed';
import { openAppOnCuttableNetwork, openFeed, writePost } from '../../support/feedScreens';
import { anInvoice } from '../../support/invoices';
import { aMemberOf, anAccountantAndClient, anOwner } from '../../support/people';

test('acceptance 8: a post written offline is pending, then reaches the accountant', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const onValue = jest.fn();
  const watcher = { onValue, onWaiting() {}, onFailure() {} };
  watchList(await aClientOf(accountant), postsSource(client.companyId), 25, watcher);
  const phone = await openAppOnCuttableNetwork(client);
  await openFeed();
  await see('Nimic în flux, deocamdată');

  phone.goOffline();
  await writePost('Am trimis extrasul');
  await see('În așteptare');
  await waitFor(() => expect(onValue).toHaveBeenLastCalledWith([]));

  phone.goOnline();
  await seeNoMore('În așteptare');
  const arrived = [expect.objectContaining({ text: 'Am trimis extrasul' })];
  await waitFor(() => expect(onValue).toHaveBeenLastCalledWith(arrived));
  closeApp();
  await openAppAs(accountant);
  await press('Flux (1)');
  expect(await see('Am trimis extrasul')).toBeOnTheScreen();
});

test('an answer raises the tab’s badge until the feed is opened, which leads to it', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const postId = await postAs(client, 'O întrebare');
  await openAppAs(client);
  await commentAs(accountant, postId, 'Un răspuns');
  await press('Flux (1)');
  await screen.findByLabelText('Flux');
  await press('Comentariu nou de la Dan Ilie');
  expect(await see('Un răspuns')).toBeOnTheScreen();
});

test('a reaction and a comment with a mention are counted on the post', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await postAs(accountant, 'Am depus decontul');
  await openAppAs(client);
  await openFeed();
  await press('Mulțumesc');
  await press('Comentează');
  await fill({ Comentariu: 'Mersi, @d' });
  await press('Dan Ilie');
  await press('Trimite');
  await see('Mersi, @Dan Ilie');
  await seeNoMore('În așteptare');
  await press('Înapoi');
  await see('1 comentariu');
  expect(screen.getByLabelText('Mulțumesc (1)')).toBeSelected();
});

test('an author edits their message, and deletes it after a question', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await postAs(client, `${mention(accountant)}, vin luni`);
  await openAppAs(client);
  await openFeed();
  await see('@Dan Ilie, vin luni');
  await press('Modifică sau șterge mesajul');
  await press('Modifică');
  await fill({ Mesaj: '@Dan Ilie, vin marți' });
  await press('Salvează');
  const edited = [{ text: `${mention(accountant)}, vin marți` }];
  await waitFor(async () => expect(await storedPosts(client)).toMatchObject(edited));

  await press('Modifică sau șterge mesajul');
  await press('Șterge');
  await see('Ștergi mesajul?');
  await press('Șterge');
  await waitFor(async () => expect(await storedPosts(client)).toEqual([]));
});

test('a comment on a post that was deleted meanwhile is kept, with the reason', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const postId = await postAs(accountant, 'O întrebare');
  const phone = await openAppOnCuttableNetwork(client);
  await openFeed();
  await see('Comentează');
  phone.goOffline();
  await press('Comentează');
  await fill({ Comentariu: 'Un răspuns lung' });
  await press('Trimite');
  await postsOf(client.companyId).doc(postId).delete();
  phone.goOnline();
  await see('Comentariul nu a fost trimis');
  expect(await see('Un răspuns lung')).toBeOnTheScreen();
});

test('an event reaches the open dashboard, and opens its record', async () => {
  const owner = await anOwner();
  await openAppAs(owner);
  await anInvoice(owner);
  await press(/^Factură emisă · 238,00/);
  expect(await screen.findByRole('heading', { name: /GOR 0001/ })).toBeOnTheScreen();
});

test('the feed can be narrowed to its messages', async () => {
  const owner = await anOwner();
  await Promise.all([anInvoice(owner), postAs(owner, 'De reținut')]);
  await openAppAs(owner);
  await openFeed();
  await press('Mesaje');
  await see('De reținut');
  expect(screen.queryByText(/^Factură emisă/)).toBeNull();
});

test('a member who has left is still named, and an edit keeps their mention as an id', async () => {
  const owner = await anOwner();
  const member = await aMemberOf(owner);
  await postAs(owner, `${mention(member)}, vin luni`);
  await owner.call('firms', 'removeMember', { userId: member.userId });
  await openAppAs(owner);
  await openFeed();
  await screen.findByLabelText('Modifică sau șterge mesajul');
  await seeNoMore(/@…/);
  await see('@Vlad Ene, vin luni');
  await press('Modifică sau șterge mesajul');
  await press('Modifică');
  await fill({ Mesaj: '@Vlad Ene, vin marți' });
  await press('Salvează');
  const edited = [{ text: `${mention(member)}, vin marți` }];
  await waitFor(async () => expect(await storedPosts(owner)).toMatchObject(edited));
});
