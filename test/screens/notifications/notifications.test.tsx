import { screen, waitFor } from '@testing-library/react-native';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { sendReminders } from '../../../functions/src/notifications/reminders';
import { openAppAs, press, see, seeNoMore } from '../../support/app';
import { mention, postAs, storedNotifications } from '../../support/feed';
import { aProforma } from '../../support/invoices';
import { anAccountantAndClient, anOwner, companyDetails } from '../../support/people';

/** The accountant is at work in another client when Gorun's owner mentions them. */
async function openAppAwayFromAMention() {
  const { accountant, client } = await anAccountantAndClient();
  const details = companyDetails({ name: 'Alt Client SRL', fiscalCode: inventedFiscalCode(101) });
  const other = await accountant.call('companies', 'create', details);
  await openAppAs(accountant.in(other.id));
  await postAs(client, `${mention(accountant)}, ai o clipă?`);
  return accountant;
}

test('acceptance 4: a proforma 3 days old brings one reminder to issue its invoice', async () => {
  const owner = await anOwner();
  // Long ago, so that the job finds no other test's invoices.
  await aProforma(owner.on('2018-03-01'));
  await sendReminders(owner.on('2018-03-04').now());
  await openAppAs(owner);
  await press('Notificări (1)');
  await see('Emite factura pentru PRO 0001');
  expect(await storedNotifications(owner)).toMatchObject([{ kind: 'issue_fiscal' }]);
});

test('a notification opens its subject in its own company, and is then read', async () => {
  const accountant = await openAppAwayFromAMention();
  await press('Notificări (1)');
  await press('Ana Pop te-a menționat');
  await see('Discuție');
  await see('@Dan Ilie, ai o clipă?');
  await press('Înapoi');
  await screen.findByRole('heading', { name: 'Gorun Mobilă SRL' });
  await waitFor(async () =>
    expect(await storedNotifications(accountant)).toMatchObject([{ read: true }]),
  );
});

test('marking all as read clears the bell', async () => {
  await openAppAwayFromAMention();
  await press('Notificări (1)');
  await see('Necitită');
  await press('Marchează-le pe toate ca citite');
  await seeNoMore('Necitită');
  await press('Înapoi');
  expect(await screen.findByLabelText('Notificări')).toBeOnTheScreen();
});

test('the switcher picks out the clients that need attention, and opens their activity', async () => {
  await openAppAwayFromAMention();
  await press('Alt Client SRL');
  await press('De rezolvat');
  await see('1 postare necitită');
  expect(screen.queryByText('Alt Client SRL')).toBeNull();
  await press('Activitate');
  await press('@Dan Ilie, ai o clipă?');
  expect(await see('Discuție')).toBeOnTheScreen();
});
