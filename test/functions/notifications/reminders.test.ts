import { db, users } from '../../../functions/src/core/firestore';
import { invoicesOf } from '../../../functions/src/invoices/records';
import { notificationsOf } from '../../../functions/src/notifications/notify';
import { sendReminders } from '../../../functions/src/notifications/reminders';
import { storedNotifications } from '../../support/feed';
import { anInvoice, aProforma, pay } from '../../support/invoices';
import { anAccountantAndClient, anOwner } from '../../support/people';

// The job covers every company in the emulator, so it runs in a year that other tests do not use.
const ISSUED = '2019-03-01';
const runOn = day => sendReminders(Date.parse(`${day}T06:00:00Z`));
const kindsFor = async user => (await storedNotifications(user)).map(({ kind }) => kind).sort();

test.each([
  ['a proforma is 3 days old', aProforma, '2019-03-03', 'issue_fiscal'],
  ['an invoice’s due date is over', anInvoice, '2019-03-16', 'overdue'],
])('a reminder falls due when, by Bucharest time, %s', async (_, issue, eve, kind) => {
  const owner = await anOwner();
  await issue(owner.on(ISSUED));
  await sendReminders(Date.parse(`${eve}T21:59:00Z`));
  expect(await kindsFor(owner)).toEqual([]);
  await sendReminders(Date.parse(`${eve}T22:00:00Z`));
  expect(await kindsFor(owner)).toEqual([kind]);
});

test('a job that misses days, then runs three times, two at once, sends one of each', async () => {
  const owner = await anOwner();
  await anInvoice(owner.on(ISSUED));
  await aProforma(owner.on(ISSUED));
  await Promise.all([runOn('2019-04-20'), runOn('2019-04-20')]);
  await runOn('2019-04-21');
  expect(await kindsFor(owner)).toEqual(['issue_fiscal', 'overdue']);
});

test('an invoice that has had its reminder is not taken up again', async () => {
  const owner = await anOwner();
  await anInvoice(owner.on(ISSUED));
  await runOn('2019-04-20');
  await db.recursiveDelete(notificationsOf(owner.userId));
  await runOn('2019-04-21');
  expect(await kindsFor(owner)).toEqual([]);
});

test('a paid invoice and a converted proforma need no reminder', async () => {
  const owner = (await anOwner()).on(ISSUED);
  await pay(owner, await anInvoice(owner, { dueDate: ISSUED }));
  const proforma = await aProforma(owner);
  await owner.call('invoices', 'convert', { invoiceId: proforma.id, series: 'GOR' });
  await runOn('2019-03-10');
  expect(await kindsFor(owner)).toEqual([]);
});

test('the accountant is reminded too, but not someone who has muted the kind', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await users.doc(client.userId).update({ mutedKinds: ['overdue'] });
  await anInvoice(client.on(ISSUED));
  await runOn('2019-04-20');
  expect(await Promise.all([accountant, client].map(kindsFor))).toEqual([['overdue'], []]);
});

test('more invoices than fit on a page are all reminded of', async () => {
  const owner = await anOwner();
  const invoice = await anInvoice(owner.on(ISSUED));
  const batch = db.batch();
  for (let copy = 0; copy < 104; copy++) {
    batch.create(invoicesOf(owner.companyId).doc(), invoice);
  }
  await batch.commit();
  await runOn('2019-04-20');
  expect(await kindsFor(owner)).toHaveLength(105);
});
