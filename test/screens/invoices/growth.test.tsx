import { waitFor } from '@testing-library/react-native';
import { companyCollection, db } from '../../../functions/src/core/firestore';
import { closeApp, fill, openAppAs, press, see } from '../../support/app';
import { aPurchase } from '../../support/books';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, pay } from '../../support/invoices';
import { anOwner } from '../../support/people';

/** One for each list that the app has listened to, with how many documents it got. */
const mockListeners = [];

jest.mock('../../../src/api/watch', () => {
  const real = jest.requireActual('../../../src/api/watch');
  function watchList(firebase, source, count, watcher) {
    const listener = { read: null };
    mockListeners.push(listener);
    function onValue(items) {
      listener.read = items.length;
      watcher.onValue(items);
    }
    const stop = real.watchList(firebase, source, count, { ...watcher, onValue });
    return () => {
      listener.read ??= 0;
      stop();
    };
  }
  return { ...real, watchList };
});

const recordsIn = (owner, name) => companyCollection(owner.companyId, name);

/** The copies sort next to the first record that the query finds. */
async function addCopies(query, count) {
  const [model] = (await query.limit(1).get()).docs;
  const { parent } = model.ref;
  const batch = db.batch();
  for (let made = 0; made < count; made++) {
    batch.create(parent.doc(`${model.id}-${parent.doc().id}`), model.data());
  }
  await batch.commit();
}

async function grow(owner, count) {
  for (const name of ['invoices', 'receipts', 'customers', 'purchases']) {
    await addCopies(recordsIn(owner, name), count);
  }
  await addCopies(recordsIn(owner, 'ledger').where('account', '==', 'income'), count);
}

async function documentsReadOnATour(owner) {
  mockListeners.length = 0;
  await openAppAs(owner);
  for (const name of [
    'Venituri',
    'Înapoi',
    'Achiziții',
    'Înapoi',
    'Facturare',
    'Restante',
    'Încasări',
    'Clienți',
  ]) {
    await press(name);
    await waitFor(() => expect(mockListeners).not.toContainEqual({ read: null }));
  }
  closeApp();
  return mockListeners.reduce((total, { read }) => total + read, 0);
}

test('the dashboard and the lists read no more once the books have doubled', async () => {
  const owner = await anOwner();
  await pay(owner, await anInvoice(owner.on('2026-01-05')), { amount: 1_00 });
  await aPurchase(owner);
  await grow(owner, 200);
  const before = await documentsReadOnATour(owner);

  await grow(owner, 200);
  expect(before).toBeGreaterThan(0);
  expect(await documentsReadOnATour(owner)).toBe(before);
});

test('a filter that meets a hundred near misses asks before it reads on', async () => {
  const owner = await anOwner();
  await anInvoice(owner, { lines: [aLine({ unitPrice: '110' })] });
  await anInvoice(owner);
  await addCopies(recordsIn(owner, 'invoices'), 120);
  await openAppAs(owner);
  await press('Facturare');
  await press('Filtre');
  await fill({ 'Total minim': '250' });
  await press('Aplică');

  await press('Caută și în cele mai vechi');
  expect(await see(/^GOR 0001 · \d/)).toBeOnTheScreen();
});
