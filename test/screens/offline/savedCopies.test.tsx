import { screen, waitFor } from '@testing-library/react-native';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { addMember } from '../../../dev/invitations';
import { closeApp, openAppAs, press, savedOn, see, seeNoMore, startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { seeFigure } from '../../support/dashboard';
import { mention, postAs } from '../../support/feed';
import { openAppOnCuttableNetwork, openFeed } from '../../support/feedScreens';
import { anInvoice } from '../../support/invoices';
import {
  aColleagueOf,
  aMemberOf,
  anAccountantAndClient,
  anAccountantWithCompany,
  anOwner,
  companyDetails,
} from '../../support/people';

const BANNER = 'Fără conexiune. Vezi ultimele date salvate.';

test('a cold start with no network shows the saved dashboard, and catches up later', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  const phone = await openAppOnCuttableNetwork(owner);
  await seeFigure('Creanțe', '238,00');
  closeApp();
  await anInvoice(owner);

  const firebase = await aClientOf(owner, phone.network.ports);
  phone.goOffline();
  startApp({ firebase, device: phone.device });
  await seeFigure('Creanțe', '238,00');
  await see(BANNER);

  phone.goOnline();
  await seeNoMore(BANNER);
  expect(await seeFigure('Creanțe', '476,00')).toBeOnTheScreen();
});

test('a server out of reach raises the banner, though the phone has a network', async () => {
  const phone = await openAppOnCuttableNetwork(await anOwner());
  await seeFigure('Creanțe', '0,00');
  phone.network.cut();
  await see(BANNER);
  expect(await seeFigure('Creanțe', '0,00')).toBeOnTheScreen();
});

test('what a company was still loading does not show in the next one', async () => {
  const owner = await anOwner();
  const details = companyDetails({ name: 'A Doua SRL', fiscalCode: inventedFiscalCode(101) });
  const second = owner.in((await owner.call('companies', 'create', details)).id);
  const phone = await openAppOnCuttableNetwork(second);
  await press('A Doua SRL');
  await press('Gorun Mobilă SRL');
  await screen.findAllByRole('tab', { name: /^Flux/ });

  phone.network.cut();
  await Promise.all([postAs(owner, 'Din prima firmă'), postAs(second, 'Din a doua firmă')]);
  await openFeed();
  await press('Gorun Mobilă SRL');
  await press('A Doua SRL');
  await openFeed();
  phone.network.restore();
  await see('Din a doua firmă');
  expect(screen.queryByText('Din prima firmă')).toBeNull();
});

test('a removed member is shown out, and their phone keeps nothing of the company', async () => {
  const { accountant } = await anAccountantAndClient();
  const member = await aMemberOf(accountant);
  await postAs(accountant, `${mention(member)} confidențial`);
  const { device } = await openAppAs(member);
  await press('Notificări (1)');
  await see('Dan Ilie te-a menționat');
  expect(savedOn(device)).toContain('confidențial');

  await accountant.call('firms', 'removeMember', { userId: member.userId });
  await see('Adaugă prima ta firmă');
  await waitFor(() => expect(savedOn(device)).not.toMatch(/confidențial|Gorun/));
});

test('a company that is lost while another is open leaves nothing on the phone', async () => {
  const [host, user] = await Promise.all([anOwner(), anOwner({ name: 'A Mea SRL' })]);
  const { firebase, device } = await openAppAs(await addMember(host, user));
  await press('Gorun Mobilă SRL');
  await press('A Mea SRL');
  await screen.findAllByRole('tab', { name: /^Flux/ });
  closeApp();
  expect(savedOn(device)).toContain('Gorun');

  await host.call('firms', 'removeMember', { userId: user.userId });
  startApp({ firebase, device });
  await waitFor(() => expect(savedOn(device)).not.toContain('Gorun'));
});

test('a removed accountant’s phone keeps no list of the firm’s clients', async () => {
  const admin = await anAccountantWithCompany();
  const colleague = await aColleagueOf(admin);
  const { device } = await openAppAs(colleague.in(admin.companyId));
  await admin.call('firms', 'removeAccountant', { userId: colleague.userId });
  await see('Adaugă prima ta firmă');
  await waitFor(() => expect(savedOn(device)).not.toContain('Gorun'));
});
